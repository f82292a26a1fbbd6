import { useState } from 'react';
import { useAppSelector } from '../../context/store';
import { useNow } from '../../context/useNow';
import type { Surface } from '../../modules/logbook/run';
import { selectTrack } from '../../modules/logbook/selectors';
import type { Track } from '../../modules/logbook/track';
import { selectAirNow, selectSurfaceNow, selectTrackNow } from '../../modules/pit/venue';
import { airOfWhatIf, selectForecastWhatIf, type WhatIf } from '../../modules/pit/whatIf';
import type { Air } from '../../modules/weather/airValue';
import { needsAltitude } from '../../modules/weather/altitude';

export interface TargetAir {
  /** The air to jet for. There is none while a question about it is open. */
  air: Air | null;
  isWhatIf: boolean;
  /** Where that air is. */
  track: Track | undefined;
  surface: Surface;
  /** What `AirNowCard` shows, also while it asks for the track's altitude. */
  shown: Air | null;
  whatIf: WhatIf | null;
  setWhatIf: (whatIf: WhatIf | null) => void;
}

/** Air now, or the what-if that stands in for it: at first, the forecast's hour if one is given. */
export function useTargetAir(forecastHour?: string): TargetAir {
  const now = useNow();
  const [choice, setChoice] = useState<{ whatIf: WhatIf | null; insteadOf?: string }>();
  const forecast = useAppSelector((state) => selectForecastWhatIf(state, forecastHour));
  const whatIf = choice && choice.insteadOf === forecastHour ? choice.whatIf : forecast;

  const airNow = useAppSelector((state) => selectAirNow(state, now));
  const surface = useAppSelector((state) => selectSurfaceNow(state, now));
  const track = useAppSelector((state) =>
    whatIf ? selectTrack(state, whatIf.trackId) : selectTrackNow(state, now),
  );
  const shown = whatIf ? airOfWhatIf(whatIf, track) : airNow;
  const isInQuestion = shown && track && whatIf?.kind !== 'setup' && needsAltitude(shown, track);

  return {
    air: isInQuestion ? null : shown,
    isWhatIf: whatIf !== null,
    track,
    surface,
    shown,
    whatIf,
    setWhatIf: (next) => setChoice({ whatIf: next, insteadOf: forecastHour }),
  };
}
