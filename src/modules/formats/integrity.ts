import { mapValues } from 'es-toolkit';
import type { z } from 'zod';
import { idSchema, timestampSchema } from '../../utils/schema';
import { type Logbook, recordIn, type Table, TABLE_SCHEMAS, type Tables } from '../logbook/logbook';
import { venueSchema } from '../pit/venueSlice';
import { partsListSchema } from '../preferences/partsList';
import { preferencesSchema } from '../preferences/preferences';
import { airDensity } from '../weather/air';
import { type Air, airSchema } from '../weather/airValue';
import { placedForecastSchema } from '../weather/forecast';
import { type DamageReport, partsOf, type RawData } from './rawData';

/** Each of these is one record, under its name. */
const SINGLE_SCHEMAS = {
  currentEngineId: idSchema,
  preferences: preferencesSchema,
  partsList: partsListSchema,
  venue: venueSchema,
  airNow: airSchema.refine(addsUp),
  forecast: placedForecastSchema,
  lastBackupAt: timestampSchema,
};
export type SingleName = keyof typeof SINGLE_SCHEMAS;

type Singles = { [Name in SingleName]?: z.infer<(typeof SINGLE_SCHEMAS)[Name]> };

export interface Contents extends Omit<Singles, 'currentEngineId'> {
  logbook: Logbook;
}

/** Half of the last digit that is shown. */
const DENSITY_TOLERANCE = 0.0005;

function addsUp({ conditions, density }: Air): boolean {
  return !conditions || Math.abs(airDensity(conditions) - density) < DENSITY_TOLERANCE;
}

/** The one check of records in today's format, from storage and from a file alike. */
export function soundContents(data: RawData, report: DamageReport): Contents {
  const tables: Table<Table<unknown>> = mapValues(TABLE_SCHEMAS, () => ({}));
  const singles: Table<unknown> = {};

  for (const [key, raw] of data) {
    const [name, id] = partsOf(key);
    if (id === undefined) {
      const single = recordIn<z.ZodType>(SINGLE_SCHEMAS, name)?.safeParse(raw);
      if (single?.success) singles[name] = single.data;
      else if (single) report.unreadable(key);
      continue;
    }
    const schema = recordIn<z.ZodType<{ id: string; air?: Air | null }>>(TABLE_SCHEMAS, name);
    const record = schema?.safeParse(raw).data;
    const table = tables[name];
    if (table && record?.id === id && (!record.air || addsUp(record.air))) table[id] = record;
    else report.unreadable(key);
  }

  const { currentEngineId = null, ...rest }: Singles = singles;
  return { ...rest, logbook: { ...(tables as Tables), currentEngineId } };
}
