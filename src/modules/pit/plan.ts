import { groupBy } from 'es-toolkit';
import type { Basis } from '../jetting/answer';
import { type Span, spansFor } from '../jetting/dayPlan';
import type { Learning } from '../jetting/learning/learn';
import type { Preferences } from '../preferences/preferences';
import { airAtTrack, isFromElsewhere } from '../weather/airAtTrack';
import { airSchema } from '../weather/airValue';
import type { PlacedForecast } from '../weather/forecast';
import { comingHours, type Hour, hourOfDay } from '../weather/forecastHours';
import type { TrackPlace } from '../weather/place';

export interface TrackHours {
  hours: Hour[];
  /** How many more there are, in weather beyond the model's ranges. */
  outOfRangeCount: number;
}

export type PlannedSpan = Span & { hours: Hour[] };

export interface PlannedDay {
  day: string;
  spans: PlannedSpan[];
}

/** The track hours still to come, each with its air at the track. `null` for another place's. */
export function trackHoursOf(
  forecast: PlacedForecast,
  track: TrackPlace,
  { from, to }: Preferences['trackHours'],
  now: Date,
): TrackHours | null {
  const coming = comingHours(forecast, now);
  // A track with no coordinates could be anywhere, so only its own forecast is known to be its.
  const isUnplaced = !track.coordinates && forecast.trackId !== (track.id ?? null);
  if (isUnplaced || coming.some(({ air }) => isFromElsewhere(air, track))) return null;

  const open = coming.filter((hour) => hourOfDay(hour) >= from && hourOfDay(hour) < to);
  const hours = open.flatMap((hour) => {
    const air = airSchema.safeParse(airAtTrack(hour.air, track)).data;
    return air ? { ...hour, air } : [];
  });
  return { hours, outOfRangeCount: open.length - hours.length };
}

function unbrokenStretches(hours: readonly Hour[]): Hour[][] {
  const stretches: Hour[][] = [];
  for (const hour of hours) {
    const last = stretches.at(-1);
    if (last?.at(-1)?.end.time === hour.start.time) last.push(hour);
    else stretches.push([hour]);
  }
  return stretches;
}

/** No span reaches over a night, or over an hour that is missing. */
export function planDays(basis: Basis, learning: Learning, hours: readonly Hour[]): PlannedDay[] {
  function spansOf(stretch: Hour[]): PlannedSpan[] {
    const densities = stretch.map(({ air }) => air.density);
    const left = [...stretch];
    return spansFor(basis, densities, learning).map((span) => ({
      ...span,
      hours: left.splice(0, span.count),
    }));
  }
  return Object.entries(groupBy(hours, ({ start }) => start.day)).map(([day, itsHours]) => ({
    day,
    spans: unbrokenStretches(itsHours).flatMap(spansOf),
  }));
}
