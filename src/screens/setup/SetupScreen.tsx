import { type ReactNode, useMemo, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useValidatedForm } from '../../components/fields/useValidatedForm';
import { Gone } from '../../components/layout/Gone';
import { useLocale } from '../../context/locale';
import { useAppStore } from '../../context/store';
import { setupForm, setupFormSchema } from '../../modules/forms/setupForm';
import { type SetupStart, setupStart } from '../../modules/forms/setupStart';
import type { ScreenProps } from '../routes';
import { Wizard } from './Wizard';

function SetupEditor({ start }: { start: SetupStart }): ReactNode {
  const locale = useLocale();
  const schema = useMemo(() => setupFormSchema(locale), [locale]);
  const form = useValidatedForm(schema, () => setupForm(start, locale));
  return (
    <FormProvider {...form}>
      <Wizard start={start} />
    </FormProvider>
  );
}

export function SetupScreen({ route: { params = {} } }: ScreenProps<'Setup'>): ReactNode {
  const store = useAppStore();
  const [start] = useState(() => setupStart(params, store.getState()));
  return start ? <SetupEditor start={start} /> : <Gone />;
}
