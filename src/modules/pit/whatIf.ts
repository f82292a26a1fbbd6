import { createSelector } from '@reduxjs/toolkit';
import type { WallClock } from '../../utils/wallClock';
import type { Setup } from '../logbook/setup';
import type { Track } from '../logbook/track';
import { airAtTrack } from '../weather/airAtTrack';
import type { Air } from '../weather/airValue';
import { hourAt } from '../weather/forecastHours';
import type { PitState } from './venue';

/** Air that Adapt can answer for, but that nobody has read here and now. */
export type WhatIf = { air: Air; trackId: string | null } & (
  { kind: 'forecast'; start: WallClock } | { kind: 'setup'; name: string }
);

export function setupWhatIf({ name, air, trackId }: Setup): WhatIf {
  return { kind: 'setup', name, air, trackId };
}

export function forecastWhatIf({ air, start }: { air: Air; start: WallClock }): WhatIf {
  return { kind: 'forecast', start, air, trackId: air.trackId };
}

export const selectForecastWhatIf = createSelector(
  [({ forecast }: PitState) => forecast, (_state: PitState, time: string | undefined) => time],
  (forecast, time) => {
    const hour = forecast && time !== undefined && hourAt(forecast, new Date(time));
    return hour ? forecastWhatIf(hour) : null;
  },
);

/** A forecast follows its track's corrections. A setup's air has followed them already. */
export function airOfWhatIf({ kind, air }: WhatIf, track: Track | undefined): Air | null {
  return kind === 'forecast' && track ? airAtTrack(air, track) : air;
}
