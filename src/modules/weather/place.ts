import { z } from 'zod';
import type { Place } from '../../utils/geography';

export const altitudeSchema = z.number().min(-100).max(4000);

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const placeSchema = z.object({
  coordinates: coordinatesSchema.nullable(),
  altitudeM: altitudeSchema.nullable(),
});

/** Where a track is. It has an id once the track is in the log. */
export type TrackPlace = Place & { id?: string };

export const UNKNOWN_PLACE: Place = { coordinates: null, altitudeM: null };
