import { maxBy } from 'es-toolkit';
import { isSocketName } from './channels';
import { keyOf } from './csv/table';
import { highest, onlyWithin, typical, type LapPeaks } from './peaks';
import {
  POSSIBLE,
  TEMPERATURE_ROLES,
  type LoggerSession,
  type TemperatureChannel,
  type TemperatureChoice,
  type TemperatureRole,
} from './session';

type Probe = Omit<TemperatureChannel, 'needsAsking'>;

/** Between these two, a probe may as well sit under the spark plug. */
const WATER_BELOW_C = 100;
const EXHAUST_ABOVE_C = 350;

const NAMES: Record<TemperatureRole, RegExp> = {
  exhaust: /exhaust|^egt|scarico|escape|chappement/,
  water: /water|^ect$|coolant|h2o|acqua|agua|eau$/,
};
const NEITHER = /logger|internal|tyre|tire|air|ambient|oil|brake|head|^cht|^maxegt$/;

function probesOf(name: string, peaks: LapPeaks): Probe[] {
  const lapPeaksC = onlyWithin(peaks, { min: POSSIBLE.water.min, max: POSSIBLE.exhaust.max });
  const peakC = highest(lapPeaksC);
  const possibleRoles = TEMPERATURE_ROLES.filter(
    (role) => highest(onlyWithin(lapPeaksC, POSSIBLE[role])) !== null,
  );
  return peakC === null ? [] : [{ name, peakC, lapPeaksC, possibleRoles }];
}

function roleByName({ name, possibleRoles }: Probe): TemperatureRole | undefined {
  return possibleRoles.find((role) => NAMES[role].test(keyOf(name)));
}

/** Only the exhaust gets that hot, but a cool channel that its owner named may be anything. */
function roleByValue({ name, peakC, lapPeaksC }: Probe): TemperatureRole | undefined {
  if (peakC > EXHAUST_ABOVE_C && typical(lapPeaksC) > WATER_BELOW_C) return 'exhaust';
  return peakC < WATER_BELOW_C && isSocketName(name) ? 'water' : undefined;
}

function contendersFor(role: TemperatureRole, probes: Probe[]): Probe[] {
  const named = probes.filter((probe) => roleByName(probe) === role);
  if (named.length > 0) return named;
  return probes.filter((probe) => !roleByName(probe) && roleByValue(probe) === role);
}

/** By name, or else by value. Of rivals for a role the hottest is taken, and all are asked about. */
export function identifyTemperatures(channels: { name: string; peaks: LapPeaks }[]): {
  temperatures: TemperatureChannel[];
  choice: TemperatureChoice;
} {
  const probes = channels.flatMap(({ name, peaks }) => probesOf(name, peaks));
  const eligible = probes.filter(({ name }) => !NEITHER.test(keyOf(name)));
  const contenders = {
    exhaust: contendersFor('exhaust', eligible),
    water: contendersFor('water', eligible),
  };
  const hottest = (role: TemperatureRole): string | null =>
    maxBy(contenders[role], ({ peakC }) => peakC)?.name ?? null;

  function needsAsking(probe: Probe): boolean {
    const rivals = Object.values(contenders).find((list) => list.includes(probe));
    if (rivals) return rivals.length > 1;
    const couldFillGap = probe.possibleRoles.some((role) => contenders[role].length === 0);
    return couldFillGap && eligible.includes(probe);
  }

  return {
    temperatures: probes.map((probe) => ({ ...probe, needsAsking: needsAsking(probe) })),
    choice: { exhaust: hottest('exhaust'), water: hottest('water') },
  };
}

/** The session with exhaust and water taken from these channels. One that cannot be so is none. */
export function assignTemperatures(
  session: LoggerSession,
  choice: TemperatureChoice,
): LoggerSession {
  function take(role: TemperatureRole): { name: string | null; peaks: LapPeaks } {
    const channel = session.temperatures.find(
      ({ name, possibleRoles }) => name === choice[role] && possibleRoles.includes(role),
    );
    const peaks = onlyWithin(channel?.lapPeaksC ?? [], POSSIBLE[role]);
    return { name: channel?.name ?? null, peaks };
  }

  const [exhaust, water] = [take('exhaust'), take('water')];
  return {
    ...session,
    channels: { ...session.channels, exhaust: exhaust.name, water: water.name },
    peakExhaustC: highest(exhaust.peaks),
    peakWaterC: highest(water.peaks),
    laps: session.laps.map((lap, index) => ({
      ...lap,
      peakExhaustC: exhaust.peaks[index] ?? null,
      peakWaterC: water.peaks[index] ?? null,
    })),
  };
}
