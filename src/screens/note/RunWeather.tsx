import { type ReactNode, useState } from 'react';
import { Button, Caption, Column, Heading, Text } from '../../components/ui';
import { FetchWeather } from '../../components/weather/FetchWeather';
import { WeatherFields } from '../../components/weather/WeatherFields';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { describeCarb } from '../../modules/wording/describeJetting';
import { describeAir } from '../../modules/wording/describeWeather';
import type { Run } from '../../modules/logbook/note';
import { selectTrackOf } from '../../modules/logbook/selectors';
import type { Setup } from '../../modules/logbook/setup';
import { HERE } from '../../modules/weather/fetchWeather';

/** What the note keeps of the kart, with a way to give it fresher weather than the setup's. */
export function RunWeather({ setup, run }: { setup: Setup; run: Run }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const track = useAppSelector((state) => selectTrackOf(state, setup));
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Heading>{t('note.ranWith')}</Heading>
      <Column gap="none">
        <Text>{describeCarb(run.carb, null, locale)}</Text>
        {run.conditions && <Caption>{describeAir(run.conditions, locale)}</Caption>}
      </Column>
      {isOpen ? (
        <>
          <FetchWeather place={track ?? HERE} trackName={track?.name ?? ''} />
          <WeatherFields />
        </>
      ) : (
        <Button
          icon="weather-partly-cloudy"
          label={t('note.freshWeather')}
          onPress={() => setOpen(true)}
        />
      )}
    </>
  );
}
