import { isEqual, uniqWith } from 'es-toolkit';
import type { Coordinates } from './geography';
import { roundTo } from './numbers';
import { withPlainSigns } from './parseMeasure';

// Written by hand, because the libraries for this refuse or misread decimal commas.

type Axis = keyof Coordinates;

const HEMISPHERES: Record<Axis, Record<string, number>> = {
  lat: { n: 1, s: -1 },
  // West is ovest, oeste and ouest.
  lon: { e: 1, w: -1, o: -1 },
};

const MAX_PAIR_LENGTH = 80;

const PART = String.raw`(\d+(?:[.,]\d+)?)`;
const SIGNED = /^([a-z]?) ?([+\-−–]?) ?(\d.*?) ?([a-z]?)$/;
const ANGLE = new RegExp(`^${PART}(?: ?°|(?: ?° ?| )${PART}(?: ?'|(?: ?' ?| )${PART}(?: ?")?)?)?$`);

function readAngle(text: string): number | null {
  const parts = (ANGLE.exec(text) ?? [])
    .slice(1)
    .filter(Boolean)
    .map((part) => part.replace(',', '.'));
  const [degrees, minutes = 0, seconds = 0] = parts.map(Number);
  const hasEarlyFraction = parts.slice(0, -1).some((part) => part.includes('.'));
  if (degrees === undefined || hasEarlyFraction || minutes >= 60 || seconds >= 60) return null;
  return degrees + minutes / 60 + seconds / 3600;
}

/** Reads `-48.29`, `48,29 S` or `48°17'24.45"S`, to about 10 cm. */
export function parseCoordinate(text: string, axis: Axis): number | null {
  const [, before = '', sign = '', digits = '', after = ''] =
    SIGNED.exec(withPlainSigns(text)) ?? [];
  const angle = readAngle(digits);
  const letter = before + after;
  const signed = sign === '' || sign === '+' ? 1 : -1;
  const direction = letter === '' ? signed : HEMISPHERES[axis][letter];
  if (angle === null || direction === undefined || (sign !== '' && direction !== signed))
    return null;
  return roundTo(direction * angle, 6);
}

/** `45,42` and `45 25` are one coordinate, so each half must be more than a whole number. */
function pairOf(first: string, second: string): Coordinates[] {
  const [lat, lon] = [parseCoordinate(first, 'lat'), parseCoordinate(second, 'lon')];
  const isMarked = [first, second].every((half) => /[.,°a-z]/.test(half));
  return isMarked && lat !== null && lon !== null ? [{ lat, lon }] : [];
}

/** Reads a latitude and a longitude, as a map copies them, if they can be split in only one way. */
export function parseCoordinates(typed: string): Coordinates | null {
  const text = withPlainSigns(typed).replace(/^[(@]|\)$/g, '');
  if (text.length > MAX_PAIR_LENGTH || parseCoordinate(text, 'lat') !== null) return null;
  const readings = [...text.matchAll(/ ?[,;/] ?| /g)].flatMap(({ 0: gap, index }) =>
    pairOf(text.slice(0, index), text.slice(index + gap.length)),
  );
  const [only, rival] = uniqWith(readings, isEqual);
  return only && !rival ? only : null;
}
