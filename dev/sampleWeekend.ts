import { nearestMainJet } from '../src/modules/jetting/adapt';
import { answer } from '../src/modules/jetting/answer';
import { BAND_PROBES_PCT, byBand } from '../src/modules/jetting/bands';
import { deltaPct } from '../src/modules/jetting/deltas';
import { DEFAULT_BOX } from '../src/modules/jetting/parts';
import { BLANK_RUN, type RunDraft, type Session, type Verdict } from '../src/modules/logbook/run';
import { jettingOf, type Setup } from '../src/modules/logbook/setup';
import type { Track } from '../src/modules/logbook/track';
import { stationPressureHpa } from '../src/modules/weather/air';
import { airOfConditions } from '../src/modules/weather/airValue';
import { roundTo } from '../src/utils/numbers';
import type { Random } from './seededRandom';

export interface SampleEngine {
  reference: Setup;
  /** How much richer than its reference it is best at full throttle. Its runs give that away. */
  wantsPct: number;
}

type Slot = [day: 0 | 1, hour: number, minute: number, warmerC: number, Session['kind'], number?];

const TIMETABLE: Slot[] = [
  [0, 9, 5, -5, 'practice', 1],
  [0, 11, 10, -1, 'qualifying'],
  [0, 13, 35, 3, 'heat', 1],
  [0, 15, 20, 4, 'heat', 2],
  [1, 9, 15, -4, 'warmUp'],
  [1, 14, 40, 3, 'final'],
];

export const RUNS_PER_WEEKEND = TIMETABLE.length;

const REMARKS: Record<Verdict, string[]> = {
  lean: ['Sharp, but it hangs on at the end of the straight.', 'Crown dry at the exhaust side.'],
  good: ['Clean off the hairpin and pulls all the way.', 'Steady from the first lap.', '', ''],
  rich: ['Four-strokes at the end of the straight.', 'Slow to rev out in sixth.'],
};

const AVERAGE_SPEED_MS = 25.3;

function verdictOf(offPct: number, tolerancePct: number): Verdict {
  if (Math.abs(offPct) <= tolerancePct) return 'good';
  return offPct < 0 ? 'lean' : 'rich';
}

interface Weekend {
  saturday: Date;
  track: Track;
  engine: SampleEngine;
  isSundayMorningWet: boolean;
}

/** A weekend's runs. Verdicts, temperatures and lap times all follow from each run's jetting. */
export function sampleWeekend(
  { saturday, track, engine: { reference, wantsPct }, isSundayMorningWet }: Weekend,
  { between, pick }: Random,
): RunDraft[] {
  const meanC = between(13, 27);
  const pressureHpa = roundTo(stationPressureHpa(between(1006, 1024), track.altitudeM ?? 0), 1);
  const base = jettingOf(reference);

  return TIMETABLE.map(([day, hour, minute, warmerC, kind, number = null]) => {
    const moment = new Date(saturday);
    moment.setHours(24 * day + hour, minute, 0, 0);
    const ranAt = moment.toISOString();
    const isWet = isSundayMorningWet && kind === 'warmUp';
    const air = airOfConditions(
      {
        tempC: Math.round(meanC + warmerC),
        humidityPct: isWet ? 95 : 55 - 4 * warmerC,
        pressureHpa,
      },
      { readAt: ranAt, place: track, trackId: track.id },
    );

    const advice = answer({ reference: base, airDensity: air.density, parts: DEFAULT_BOX });
    const triedSize = advice.exactMainJet * Math.sqrt(1 + (wantsPct + between(-2.6, 3.4)) / 100);
    const mainJet = nearestMainJet(triedSize, DEFAULT_BOX.mainJets) ?? advice.carb.mainJet;
    const ran = { carb: { ...advice.carb, mainJet }, fuel: reference.fuel, air };
    const offPct = byBand((band) => deltaPct(jettingOf(ran), base, BAND_PROBES_PCT[band]));
    const topPct = offPct.main - wantsPct;
    const main = verdictOf(topPct, 2);
    const idealLapS = ((track.lengthM ?? 1200) / AVERAGE_SPEED_MS) * (isWet ? 1.27 : 1);

    return {
      ...BLANK_RUN,
      ...ran,
      ranAt,
      engineId: reference.engineId,
      setupId: reference.id,
      trackId: track.id,
      surface: isWet ? 'wet' : 'dry',
      session: { kind, number, label: '' },
      text: isWet ? 'Standing water in the last corner.' : pick(REMARKS[main]),
      rating: main === 'good' ? pick([4, 5]) : pick([2, 3]),
      feel: { idle: verdictOf(offPct.idle, 3), needle: verdictOf(offPct.needle, 3), main },
      piston: kind === 'heat' || kind === 'final' ? main : null,
      detonation: topPct < -3 ? 'light' : 'none',
      bestLapS: roundTo(idealLapS + 0.03 * topPct ** 2 + between(0, 0.3), 2),
      lapCount: kind === 'final' ? 20 : pick([8, 10, 12]),
      peakExhaustC: Math.round((isWet ? 550 : 618) - 7 * topPct + between(-4, 4)),
      peakWaterC: Math.round(45 + (meanC + warmerC) / 3 + between(0, 3)),
      peakRpm: Math.round(1432 - 4 * topPct + between(-6, 6)) * 10,
    };
  });
}
