import { idSchema, timestampSchema } from '../../utils/schema';
import { type Logbook, TABLE_SCHEMAS } from '../logbook/logbook';
import { venueSchema } from '../pit/venueSlice';
import { partsListSchema } from '../preferences/partsList';
import { preferencesSchema } from '../preferences/preferences';
import { airDensity } from '../weather/air';
import { type Air, airSchema } from '../weather/airValue';
import { placedForecastSchema } from '../weather/forecast';
import { type DamageReport, type Parsed, parseRecords, type RawData } from './rawData';

/** Half of the last digit that is shown. */
const DENSITY_TOLERANCE = 0.0005;

function addsUp(air: Air | null): boolean {
  return !air?.conditions || Math.abs(airDensity(air.conditions) - air.density) < DENSITY_TOLERANCE;
}

const tables = {
  ...TABLE_SCHEMAS,
  setups: TABLE_SCHEMAS.setups.refine(({ air }) => addsUp(air)),
  runs: TABLE_SCHEMAS.runs.refine(({ air }) => addsUp(air)),
};

/** Each of these is one record, under its name. */
const singles = {
  currentEngineId: idSchema,
  preferences: preferencesSchema,
  partsList: partsListSchema,
  venue: venueSchema,
  airNow: airSchema.refine(addsUp),
  forecast: placedForecastSchema,
  lastBackupAt: timestampSchema,
  riskNotedAt: timestampSchema,
};
export type SingleName = keyof typeof singles;

type Singles = Parsed<typeof tables, typeof singles>['singles'];

export interface Contents extends Omit<Singles, 'currentEngineId'> {
  logbook: Logbook;
}

/** The one check of records in today's format, from storage and from a file alike. */
export function soundContents(data: RawData, report: DamageReport): Contents {
  const parsed = parseRecords(data, { tables, singles }, report);
  const { currentEngineId = null, ...rest } = parsed.singles;
  return { ...rest, logbook: { ...parsed.tables, currentEngineId } };
}
