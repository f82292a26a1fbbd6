import { pickBy, sortBy } from 'es-toolkit';
import { type DamageReport, keyOf } from '../rawData';
import { NEVER } from '../revisions';
import { isDensityOf } from './air';
import type { Note, Setup, Tables } from './schemas';

export function oldestFirst<T extends { id: string; createdAt: string }>(
  table: Record<string, T>,
): T[] {
  return sortBy(Object.values(table), ['createdAt', 'id']);
}

function rebuiltSetup({ setupId: id, run, createdAt }: Note): Setup {
  return {
    ...run,
    id,
    name: run.engineModel,
    trackId: id,
    visible: true,
    lineColor: 0,
    createdAt,
    updatedAt: NEVER,
  };
}

/**
 * The log as format 1 showed it: a lost setup is rebuilt from its latest note. Weather and tracks
 * that fit no setup are set aside.
 */
export function mendTables(tables: Tables, report: DamageReport): Tables {
  const setups = { ...tables.setups };
  for (const note of oldestFirst(tables.notes))
    if (!(note.setupId in tables.setups)) setups[note.setupId] = rebuiltSetup(note);

  function fitting<T extends { id: string }>(
    name: string,
    table: Record<string, T>,
    fits: (record: T, setup: Setup) => boolean,
  ): Record<string, T> {
    return pickBy(table, (record) => {
      const setup = setups[record.id];
      if (setup && fits(record, setup)) return true;
      report.partlyUsed(keyOf(name, record.id));
      return false;
    }) as Record<string, T>;
  }

  return {
    ...tables,
    setups,
    weather: fitting('weather', tables.weather, (air, setup) => isDensityOf(air, setup.airDensity)),
    tracks: fitting('tracks', tables.tracks, ({ id }, setup) => setup.trackId === id),
  };
}
