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
function isHalf(text: string, axis: Axis): boolean {
  return /[.,°a-z]/.test(withPlainSigns(text)) && parseCoordinate(text, axis) !== null;
}

/** Splits a latitude and a longitude, as a map copies them, if there is only one way to do so. */
export function splitCoordinates(typed: string): Record<Axis, string> | null {
  const text = typed.trim().replace(/^[(@]|\)$/g, '');
  if (text.length > MAX_PAIR_LENGTH || parseCoordinate(text, 'lat') !== null) return null;
  const [only, rival] = [...text.matchAll(/\s*[,;/]\s*|\s+/g)]
    .map(({ 0: gap, index }) => ({
      lat: text.slice(0, index),
      lon: text.slice(index + gap.length),
    }))
    .filter(({ lat, lon }) => isHalf(lat, 'lat') && isHalf(lon, 'lon'));
  return only && !rival && parseCoordinate(text, 'lon') === null ? only : null;
}
