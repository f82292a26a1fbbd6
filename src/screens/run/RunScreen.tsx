import { type ReactNode, useMemo, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useValidatedForm } from '../../components/fields/useValidatedForm';
import { Gone } from '../../components/layout/Gone';
import { NeedsReference } from '../../components/logbook/NeedsReference';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import { useAppSelector, useAppStore } from '../../context/store';
import { runForm, runFormSchema } from '../../modules/forms/runForm';
import { selectRun } from '../../modules/logbook/runSelectors';
import { type RunStart, selectRunStart } from '../../modules/pit/runFacts';
import type { Routes, ScreenProps } from '../routes';
import { RunEditor } from './RunEditor';

function RunForm(ids: NonNullable<Routes['Run']>): ReactNode {
  const locale = useLocale();
  const store = useAppStore();
  const { now } = useServices();
  const [opened] = useState(() => selectRunStart(store.getState(), ids, now()));
  const run = useAppSelector((state) => selectRun(state, ids.runId));
  const schema = useMemo(() => runFormSchema(locale), [locale]);
  const form = useValidatedForm(schema, () => runForm(run, locale));

  // A run that is deleted here stays on screen while the screen closes.
  const start: RunStart | undefined = run ? { kind: 'saved', run } : opened;
  if (!start && (ids.runId ?? ids.setupId)) return <Gone />;
  if (!start) return <NeedsReference title={locale.t('run.log')} help="run" />;
  return (
    <FormProvider {...form}>
      <RunEditor start={start} />
    </FormProvider>
  );
}

export function RunScreen({ route: { params } }: ScreenProps<'Run'>): ReactNode {
  // Someone who came here with an empty log may come back with a first setup.
  const hasEngine = useAppSelector((state) => state.logbook.currentEngineId !== null);
  return <RunForm key={params?.runId ?? params?.setupId ?? String(hasEngine)} {...params} />;
}
