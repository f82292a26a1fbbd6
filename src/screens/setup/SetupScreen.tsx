import { type ReactNode, useMemo, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useValidatedForm } from '../../components/fields/useValidatedForm';
import { Gone } from '../../components/layout/Gone';
import { useLocale } from '../../context/locale';
import { useAppStore } from '../../context/store';
import { setupForm, setupFormSchema } from '../../modules/forms/setupForm';
import type { ScreenProps } from '../routes';
import { startingPointOf } from './startingPoint';
import { Wizard } from './Wizard';

export function SetupScreen({ route: { params = {} } }: ScreenProps<'Setup'>): ReactNode {
  const locale = useLocale();
  const store = useAppStore();
  const [start] = useState(() => startingPointOf(params, store.getState()));
  const schema = useMemo(() => setupFormSchema(locale), [locale]);
  const form = useValidatedForm(schema, () => setupForm(start.draft, locale));

  if (params.setupId !== undefined && !start.original) return <Gone />;
  return (
    <FormProvider {...form}>
      <Wizard start={start} />
    </FormProvider>
  );
}
