import { type ReactNode, useMemo } from 'react';
import { FormProvider } from 'react-hook-form';
import { useValidatedForm } from '../../components/fields/useValidatedForm';
import { NeedsReference } from '../../components/logbook/NeedsReference';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { venueForm, venueFormSchema } from '../../modules/forms/venueForm';
import { selectReference, selectSetup } from '../../modules/logbook/selectors';
import { hourAt } from '../../modules/weather/forecastHours';
import type { ScreenProps } from '../routes';
import { Adapter } from './Adapter';

export function AdaptScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'Adapt'>): ReactNode {
  const locale = useLocale();
  const base = useAppSelector(
    (state) => selectSetup(state, params.baseId) ?? selectReference(state),
  );
  const forecast = useAppSelector((state) => state.forecast);
  const schema = useMemo(() => venueFormSchema(locale), [locale]);

  // It starts without the base's track, or Fetch would bring the old circuit's air to the new one.
  const form = useValidatedForm(schema, () => {
    const hour =
      forecast && params.forecastHour ? hourAt(forecast, new Date(params.forecastHour)) : undefined;
    return venueForm(hour && { weather: hour.weather, track: forecast?.track ?? null }, locale);
  });

  if (!base) return <NeedsReference title={locale.t('adapt.title')} help="adapt" />;
  return (
    <FormProvider {...form}>
      <Adapter base={base} onChooseBase={({ id }) => navigation.setParams({ baseId: id })} />
    </FormProvider>
  );
}
