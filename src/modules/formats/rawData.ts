import { mapValues, memoize } from 'es-toolkit';
import { z } from 'zod';

/** Unchecked records of one format. A table's are under `<table>/<id>`, a single one under its name. */
export type RawData = Map<string, unknown>;

export function keyOf(table: string, id: string): string {
  return `${table}/${id}`;
}

/** A single record has no id. */
export function partsOf(key: string): [name: string, id?: string] {
  const slash = key.indexOf('/');
  return slash < 0 ? [key] : [key.slice(0, slash), key.slice(slash + 1)];
}

/** Told of each damaged record. Either may throw, which ends the reading. */
export interface DamageReport {
  /** Nothing of it can be used. */
  unreadable: (key: string) => void;
  /** It can be read, but is at odds with itself or others, so not all of it is used. */
  partlyUsed: (key: string) => void;
}

/** Turns the records of one format into those of the next. */
export type Migration = (data: RawData, report: DamageReport) => RawData;

type TableSchemas = Record<string, z.ZodType<{ id: string }>>;
type SingleSchemas = Record<string, z.ZodType>;

export interface Parsed<Tables extends TableSchemas, Singles extends SingleSchemas> {
  tables: { [Name in keyof Tables]: Record<string, z.infer<Tables[Name]>> };
  singles: { [Name in keyof Singles]?: z.infer<Singles[Name]> };
}

/** A table has thousands of records, which a compiled schema checks several times as fast. */
const compiled = memoize((schema: TableSchemas[string]) => z.compile(schema));

/** The records that fit a format's schemas. A single value that it does not know is set aside. */
export function parseRecords<Tables extends TableSchemas, Singles extends SingleSchemas>(
  data: RawData,
  schemas: { tables: Tables; singles: Singles },
  report: DamageReport,
): Parsed<Tables, Singles> {
  const tableSchemas = new Map(Object.entries(schemas.tables));
  const singleSchemas = new Map(Object.entries(schemas.singles));
  const tables: Record<string, Record<string, unknown>> = mapValues(schemas.tables, () => ({}));
  const singles: Record<string, unknown> = {};

  for (const [key, raw] of data) {
    const [name, id] = partsOf(key);
    if (id === undefined) {
      const single = singleSchemas.get(name)?.safeParse(raw);
      if (single?.success) singles[name] = single.data;
      else if (single || tableSchemas.has(name)) report.unreadable(key);
      else report.partlyUsed(key);
    } else {
      const schema = tableSchemas.get(name);
      const record = schema && compiled(schema).safeParse(raw).data;
      const table = tables[name];
      if (table && record?.id === id) table[id] = record;
      else report.unreadable(key);
    }
  }
  return { tables, singles } as Parsed<Tables, Singles>;
}
