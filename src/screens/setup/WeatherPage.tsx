import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DeltaRow } from '../../components/jetting/DeltaRow';
import { KnownTrackField } from '../../components/track/KnownTrackField';
import { Caption, Card } from '../../components/ui';
import { FetchWeather } from '../../components/weather/FetchWeather';
import { WeatherFields } from '../../components/weather/WeatherFields';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { placeOf } from '../../modules/forms/trackForm';
import { airOf } from '../../modules/forms/weatherForm';
import { deltas } from '../../modules/jetting/deltas';
import { selectReference } from '../../modules/logbook/selectors';
import { STANDARD_DENSITY } from '../../modules/weather/air';
import { AirCard } from './AirCard';
import { useDraftJetting } from './useDraftJetting';
import { useSetupForm } from './useSetupForm';

interface Props {
  /** For a window with no room for the graph. */
  showsDeltas: boolean;
  /** Stands below the fields, so that it never moves one that is being typed in. */
  notice: ReactNode;
}

export function WeatherPage({ showsDeltas, notice }: Props): ReactNode {
  const locale = useLocale();
  const [weather, track] = useWatch({
    control: useSetupForm().control,
    name: ['weather', 'track'],
  });
  const reference = useAppSelector(selectReference);
  const { jetting, hasOwnAir } = useDraftJetting(STANDARD_DENSITY);

  return (
    <>
      <KnownTrackField />
      <FetchWeather place={placeOf(track, locale)} trackName={track.name} />
      <WeatherFields />
      {notice}
      <AirCard air={airOf(weather, locale)} />
      {showsDeltas && reference && jetting && hasOwnAir && (
        <Card>
          <Caption>{locale.t('setup.against', { name: reference.name })}</Caption>
          <DeltaRow deltas={deltas(jetting, reference)} />
        </Card>
      )}
    </>
  );
}
