import type { ReactNode } from 'react';
import { FormProvider, type UseFormReturn, useWatch } from 'react-hook-form';
import { useServices } from '../../context/services';
import type { AirForm } from '../../modules/forms/airForm';
import { BLANK, type NumberText } from '../../modules/forms/numberField';
import type { TrackPlace } from '../../modules/weather/place';
import { GaugeField } from './GaugeField';
import { WeatherFields } from './WeatherFields';

interface Props {
  form: UseFormReturn<AirForm>;
  track: TrackPlace;
  /** When the air was read, if not as it is typed. */
  moment?: string;
  onEdited: () => void;
}

/** The weather, or a gauge's reading. Whichever was typed in last counts. */
export function AirFields({ form, track, moment, onEdited }: Props): ReactNode {
  const { now } = useServices();
  const gauge = useWatch({ control: form.control, name: 'gauge' });

  function setGauge(value: NumberText): void {
    form.setValue('gauge', value);
    form.setValue('typedFor', moment ?? now().toISOString());
    onEdited();
  }

  return (
    <FormProvider {...form}>
      <WeatherFields
        track={track}
        hidesAltitude={track.altitudeM !== null}
        onEdited={(field) => (field === 'altitudeM' ? onEdited() : setGauge(BLANK))}
      />
      <GaugeField value={gauge} onChange={setGauge} />
    </FormProvider>
  );
}
