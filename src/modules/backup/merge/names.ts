import { mapValues } from 'es-toolkit';
import { createNumbering } from '../../formats/numbering';
import type { Table } from '../../logbook/logbook';
import type { Versioned } from '../../logbook/record';
import { includes } from './history';

export type Named = Versioned & { name: string };

const unnumbered = ({ name }: Named): string => name.replace(/ \(\d+\)$/, '');

/** Whether one record's two names differ by no more than a number that a restore gave it. */
export function isSameName(mine: Named, theirs: Named): boolean {
  return (
    unnumbered(mine) === unnumbered(theirs) || (includes(mine, theirs) && includes(theirs, mine))
  );
}

/** The file's engines or tracks, numbered where another record here has the name. */
export function withFreeNames<T extends Named>(
  inFile: Table<T>,
  here: Table<T>,
  maxLength: number,
): Table<T> {
  const namesHere = new Set(Object.values(here).map(({ name }) => name));
  const namesInFile = new Set(Object.values(inFile).map(({ name }) => name));
  const numbered = createNumbering(
    maxLength,
    (name) => namesHere.has(name) || namesInFile.has(name),
  );

  return mapValues(inFile, (theirs) => {
    const mine = here[theirs.id];
    if (mine && isSameName(mine, theirs)) return { ...theirs, name: mine.name };
    return namesHere.has(theirs.name) ? { ...theirs, name: numbered(theirs.name) } : theirs;
  });
}
