import { clamp } from './numbers';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** Where something is, as far as that is known. */
export interface Place {
  coordinates: Coordinates | null;
  altitudeM: number | null;
}

export type Box = [south: number, west: number, north: number, east: number];

const EARTH_RADIUS_KM = 6371;
const LATITUDES = { min: -90, max: 90 };

function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** By the haversine formula. */
export function greatCircleKm(a: Coordinates, b: Coordinates): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** A square on the ground, `reachDeg` of latitude each way: two boxes where it crosses ±180°. */
export function boxesAround({ lat, lon }: Coordinates, reachDeg: number): Box[] {
  const box = (west: number, east: number): Box => [
    clamp(lat - reachDeg, LATITUDES),
    west,
    clamp(lat + reachDeg, LATITUDES),
    east,
  ];
  const lonReachDeg = reachDeg / Math.cos(radians(lat));
  const west = lon - lonReachDeg;
  const east = lon + lonReachDeg;

  if (lonReachDeg >= 180) return [box(-180, 180)];
  if (west < -180) return [box(west + 360, 180), box(-180, east)];
  if (east > 180) return [box(west, 180), box(-180, east - 360)];
  return [box(west, east)];
}
