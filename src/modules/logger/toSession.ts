import { sumBy } from 'es-toolkit';
import { clamp, isWithin, roundTo } from '../../utils/numbers';
import { shorten } from '../../utils/text';
import type { Channel } from './channels';
import { LoggerError } from './loggerError';
import { highest, onlyWithin, withoutSpikes, type LapPeaks } from './peaks';
import type { RecordedLap, Recording } from './recording';
import { POSSIBLE, type LoggerSession } from './session';
import { assignTemperatures, identifyTemperatures } from './temperatures';

interface Series extends Pick<Channel, 'name' | 'measures'> {
  peaks: LapPeaks;
}

const MAX_TRACK_LENGTH = 60;

function seriesOf(channels: Channel[], laps: RecordedLap[]): Series[] {
  const namesakes = new Map<string, number>();
  return channels.map(({ name, measures, toMetric }, index) => {
    const count = (namesakes.get(name) ?? 0) + 1;
    namesakes.set(name, count);
    const peaks = laps.map((lap) => {
      const peak = lap.peaks[index];
      // A missing sensor reads 0, in any unit.
      return peak ? roundTo(toMetric(peak), measures === 'rpm' ? 0 : 1) : null;
    });
    return { name: count > 1 ? `${name} (${count})` : name, measures, peaks };
  });
}

function firstWithReadings(series: Series[], role: 'rpm' | 'speed'): Series | undefined {
  return series
    .filter(({ measures }) => measures === role)
    .map((channel) => ({ ...channel, peaks: onlyWithin(channel.peaks, POSSIBLE[role]) }))
    .find(({ peaks }) => highest(peaks) !== null);
}

/** A lap with a stop in the pits is too long to be timed, but it delays the end all the same. */
function durationOf(recording: Recording, timedLaps: RecordedLap[]): number {
  const total = (laps: RecordedLap[]): number => sumBy(laps, ({ timeS }) => timeS);
  const whole = recording.durationS ?? total(recording.laps);
  const seconds = Math.max(isWithin(whole, POSSIBLE.durationS) ? whole : 0, total(timedLaps));
  return roundTo(clamp(seconds, POSSIBLE.durationS), 3);
}

/** Keeps what a kart can have done, in metric units. */
export function toSession(recording: Recording): LoggerSession {
  const laps = recording.laps.filter(({ timeS }) => isWithin(timeS, POSSIBLE.lapS));
  if (laps.length === 0) throw new LoggerError('noLaps');

  const series = seriesOf(recording.channels, laps);
  const rpm = firstWithReadings(series, 'rpm');
  const speed = firstWithReadings(series, 'speed');
  const rpmPeaks = withoutSpikes(rpm?.peaks ?? []);
  const { temperatures, choice } = identifyTemperatures(
    series.filter(({ measures }) => measures === 'temperature'),
  );

  const unassigned = { peakExhaustC: null, peakWaterC: null };
  const session: LoggerSession = {
    format: recording.format,
    ...recording.start,
    trackName: recording.trackName ? shorten(recording.trackName, MAX_TRACK_LENGTH) : null,
    durationS: durationOf(recording, laps),
    laps: laps.map(({ timeS }, index) => ({
      timeS: roundTo(timeS, 3),
      peakRpm: rpmPeaks[index] ?? null,
      topSpeedKmh: speed?.peaks[index] ?? null,
      ...unassigned,
    })),
    peakRpm: highest(rpmPeaks),
    topSpeedKmh: highest(speed?.peaks ?? []),
    ...unassigned,
    channels: { rpm: rpm?.name ?? null, speed: speed?.name ?? null, exhaust: null, water: null },
    temperatures,
  };
  return assignTemperatures(session, choice);
}
