import { compact, mapValues } from 'es-toolkit';
import { keysOf } from '../../../utils/keysOf';
import { createNumbering } from '../../formats/numbering';
import type { Carb } from '../../jetting/carb';
import {
  lengthMmOf,
  MAX_NEEDLE_NAME_LENGTH,
  type Needle,
  needleFields,
} from '../../jetting/needle';
import type { Logbook, Table } from '../../logbook/logbook';
import type { OwnNeedle } from '../../logbook/ownNeedle';
import { isLater } from './history';
import { isSameName } from './names';

const DIMENSIONS = keysOf(needleFields).filter((field) => field !== 'name');

function shapeOf(needle: Needle): string {
  return JSON.stringify({ ...needle, lengthMm: lengthMmOf(needle) }, DIMENSIONS);
}

export const identityOf = (needle: Needle): string => shapeOf(needle) + needle.name;

/** Those that setups and runs carry, then those in the box. */
function needlesIn({ needles, setups, runs }: Logbook): Needle[] {
  const carried = [...Object.values(runs), ...Object.values(setups)].map(
    ({ carb }) => carb.ownNeedle,
  );
  return [...compact(carried), ...Object.values(needles)];
}

/** The file's box as it can join this one, and the name that each needle of the file goes by here. */
function namingFor(
  file: Logbook,
  here: Logbook,
): { box: Table<OwnNeedle>; nameOf: (needle: Needle) => string } {
  const known = needlesIn(here);
  const namesHere = new Set(known.map(({ name }) => name));
  const namesInFile = new Set(needlesIn(file).map(({ name }) => name));
  const byShape = new Map(known.map((needle) => [shapeOf(needle), needle.name]));
  const byIdentity = new Map(known.map((needle) => [identityOf(needle), needle.name]));
  const numbered = createNumbering(
    MAX_NEEDLE_NAME_LENGTH,
    (name) => namesHere.has(name) || namesInFile.has(name),
  );

  function nameOf(needle: Needle): string {
    const name =
      byIdentity.get(identityOf(needle)) ??
      (namesHere.has(needle.name)
        ? (byShape.get(shapeOf(needle)) ?? numbered(needle.name))
        : needle.name);
    byIdentity.set(identityOf(needle), name);
    return name;
  }

  const box: Table<OwnNeedle> = {};
  const boxedShapes = new Map(
    Object.values(here.needles).map((each) => [each.name, shapeOf(each)]),
  );
  for (const theirs of Object.values(file.needles)) {
    const mine = here.needles[theirs.id];
    const keepsName = mine && (isSameName(mine, theirs) || !isLater(theirs, mine));
    const wanted = keepsName ? mine.name : nameOf(theirs);
    const isEnteredTwice = !mine && boxedShapes.get(wanted) === shapeOf(theirs);
    const isTaken = wanted !== mine?.name && !isEnteredTwice && boxedShapes.has(wanted);
    const name = isTaken ? numbered(theirs.name) : wanted;

    if (!isEnteredTwice) box[theirs.id] = { ...theirs, name };
    boxedShapes.set(name, shapeOf(theirs));
    byIdentity.set(identityOf(theirs), name);
  }
  return { box, nameOf };
}

/** The log with each needle that a setup, run or fitting carries replaced. */
export function withCarriedNeedles(logbook: Logbook, replace: (needle: Needle) => Needle): Logbook {
  function refitted<T extends { carb: Carb }>(holder: T): T {
    const was = holder.carb.ownNeedle;
    if (!was) return holder;
    const ownNeedle = replace(was);
    if (identityOf(ownNeedle) === identityOf(was)) return holder;
    return { ...holder, carb: { ...holder.carb, needle: ownNeedle.name, ownNeedle } };
  }

  return {
    ...logbook,
    setups: mapValues(logbook.setups, refitted),
    runs: mapValues(logbook.runs, refitted),
    fitments: mapValues(logbook.fitments, (fitment) => ({
      ...fitment,
      fitted: fitment.fitted && refitted(fitment.fitted),
      unlogged: fitment.unlogged.map(refitted),
      advised: fitment.advised && refitted(fitment.advised),
    })),
  };
}

/** The file's log, with each own needle whose name means another one here renamed throughout. */
export function withFreeNeedleNames(file: Logbook, here: Logbook): Logbook {
  const { box, nameOf } = namingFor(file, here);
  return withCarriedNeedles({ ...file, needles: box }, (needle) => ({
    ...needle,
    name: nameOf(needle),
  }));
}
