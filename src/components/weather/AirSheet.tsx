import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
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
import { useDiscardQuestion } from '../hooks/useDiscardQuestion';
import { PAGE_PROPS } from '../layout/Page';
import { SaveButton } from '../layout/SaveButton';
import { Caption, Column, Row, Sheet, Text } from '../ui';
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

/** Corrects or supplies the air of one run. */
export function AirSheet({ air: saved, track, moment, onSave, onClose }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const mayDiscard = useDiscardQuestion();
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

  async function close(): Promise<void> {
    if (!hasTyping || (await mayDiscard())) onClose();
  }

  return (
    <Sheet holdsList isFixed label={t('air.ofRun')} onClose={() => void close()}>
      <BottomSheetScrollView {...PAGE_PROPS}>
        <Caption>{dotted(track?.name, format.dateTime(moment))}</Caption>
        {isNow && (
          <FetchWeather
            request={request}
            caption={describeFetchPlace(place, track?.name, locale)}
            onFetch={(service) => request.fetchFor(place, service)}
          />
        )}
        <AirFields form={form} track={place} moment={moment} onEdited={noteTyping} />
        {air ? (
          <Column gap="none">
            <Text variant="heading">{describeAir(air, locale)}</Text>
            <WeatherOrigin air={air} />
          </Column>
        ) : (
          <Caption>{t('air.incomplete')}</Caption>
        )}
        <Row>
          <SaveButton disabled={!air || request.isRunning} onPress={save} />
        </Row>
      </BottomSheetScrollView>
    </Sheet>
  );
}
