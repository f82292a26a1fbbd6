import { identity } from 'es-toolkit';
import { unitOf } from '../../utils/units';
import { keyOf } from './csv/table';

/** A column that a run may take a figure from. */
export interface Channel {
  name: string;
  column: number;
  measures: 'rpm' | 'speed' | 'temperature';
  toMetric: (reading: number) => number;
  /** The marks that may group its thousands. */
  groupMarks?: string;
}

const ENGINE_RPM = /^(engine|ff)?rpm(dup\d+)?$/;
const OTHER_RPM = /gear|hz$|wheel|axle|shaft|clutch/;
const GPS_SPEED = /^(gpsspeed|speedgps|speed2)$/;
const SOCKET = /^(t|k|ntc|temp|temperature)\d$/;
/** The degree sign is often mangled, at times into a letter. */
const DEGREES = /^(deg|a|o)?[cf]$/;

const TO_KMH = new Map([
  ['mph', unitOf('speed', 'imperial').toMetric],
  ['ms', (speed: number) => speed * 3.6],
]);

/** Named after the logger's socket, as `T1` or `K2`, and so not after what it measures. */
export function isSocketName(name: string): boolean {
  return SOCKET.test(keyOf(name));
}

/** Where a file gives no units, they are metric. */
export function findChannels(names: string[], units: string[] = []): Channel[] {
  const isRpmRenamed = !names.some((name) => ENGINE_RPM.test(keyOf(name)));

  return names.flatMap((name, column): Channel | [] => {
    const key = keyOf(name);
    const unit = keyOf(units[column]);
    if (isRpmRenamed ? unit === 'rpm' && !OTHER_RPM.test(key) : ENGINE_RPM.test(key)) {
      return { name, column, measures: 'rpm', toMetric: identity };
    }
    if (GPS_SPEED.test(key)) {
      return { name, column, measures: 'speed', toMetric: TO_KMH.get(unit) ?? identity };
    }
    if (unit === '' ? isSocketName(name) : DEGREES.test(unit)) {
      const { toMetric } = unitOf('temperature', unit.endsWith('f') ? 'imperial' : 'metric');
      return { name, column, measures: 'temperature', toMetric };
    }
    return [];
  });
}
