import { type ReactNode, useState } from 'react';
import { useLocale } from '../../context/locale';
import { useNow } from '../../context/useNow';
import { fetchedInto } from '../../modules/forms/airForm';
import type { Track } from '../../modules/logbook/track';
import { AIR_LASTS_MINUTES } from '../../modules/weather/airAtTrack';
import type { Air } from '../../modules/weather/airValue';
import { UNKNOWN_PLACE } from '../../modules/weather/place';
import { describeAir, describeFetchPlace } from '../../modules/wording/describeWeather';
import { dotted } from '../../utils/text';
import { minutesApart } from '../../utils/time';
import { FormSheet, SheetForm } from '../fields/SheetForm';
import { Caption, Column, Text } from '../ui';
import { AirFields } from './AirFields';
import { FetchWeather } from './FetchWeather';
import { useAirForm } from './useAirForm';
import { useWeatherRequest } from './useWeatherRequest';
import { WeatherOrigin } from './WeatherOrigin';

interface Props {
  air: Air | null;
  track: Track | null | undefined;
  /** When the run was. */
  moment: string;
  onSave: (air: Air) => void;
  onClose: () => void;
}

function AirForm({ air: saved, track, moment, onSave, onClose }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const isNow = minutesApart(moment, useNow()) <= AIR_LASTS_MINUTES;
  const place = track ?? UNKNOWN_PLACE;
  const { form, air } = useAirForm(saved, place);
  const [hasTyping, setHasTyping] = useState(false);
  const request = useWeatherRequest((fetched) =>
    form.reset(fetchedInto(form.getValues(), fetched, place, locale)),
  );

  function noteTyping(): void {
    setHasTyping(true);
    request.yieldToTyping();
  }

  function save(): void {
    if (air) onSave(air);
    onClose();
  }

  const lack = air ? null : t('air.incomplete');
  return (
    <SheetForm
      isEdited={hasTyping}
      confirmLabel={t('common.save')}
      fault={request.isRunning ? t('weather.fetching') : lack}
      onConfirm={save}
    >
      <Caption>{dotted(track?.name, format.dateTime(moment))}</Caption>
      {isNow && (
        <FetchWeather
          request={request}
          caption={describeFetchPlace(place, track?.name, locale)}
          onFetch={(service) => request.fetchFor(place, service)}
        />
      )}
      <AirFields form={form} track={place} moment={moment} onEdited={noteTyping} />
      {air && (
        <Column gap="none">
          <Text variant="heading">{describeAir(air, locale)}</Text>
          <WeatherOrigin air={air} />
        </Column>
      )}
    </SheetForm>
  );
}

/** Corrects or supplies the air of one run. */
export function AirSheet(props: Props): ReactNode {
  return (
    <FormSheet label={useLocale().t('air.ofRun')} onClose={props.onClose}>
      <AirForm {...props} />
    </FormSheet>
  );
}
