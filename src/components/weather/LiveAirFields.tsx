import { isEqual } from 'es-toolkit';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { useLocale } from '../../context/locale';
import { afterTrackChange } from '../../modules/forms/weatherEdits';
import type { Air } from '../../modules/weather/airValue';
import type { TrackPlace } from '../../modules/weather/place';
import { AirFields } from './AirFields';
import { useAirForm } from './useAirForm';

interface Props {
  start: Air | null;
  track: TrackPlace;
  /** With `null` while the fields give no air, so that no half-typed figure is left standing. */
  onAir: (air: Air | null) => void;
  onEdited: () => void;
}

/** `AirFields` with no Save: it reports every change of the air, and follows the track. */
export function LiveAirFields({ start, track, onAir, onEdited }: Props): ReactNode {
  const locale = useLocale();
  const { form, air } = useAirForm(start, track);
  const { getValues, setValue } = form;
  const last = useRef({ air, track });

  useLayoutEffect(() => {
    if (track !== last.current.track) {
      last.current.track = track;
      setValue('weather', afterTrackChange(getValues('weather'), track, locale));
    }
    if (!isEqual(air, last.current.air)) {
      last.current.air = air;
      onAir(air);
    }
  });

  return <AirFields form={form} track={track} onEdited={onEdited} />;
}
