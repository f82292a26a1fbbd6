import { z } from 'zod';
import { withoutCaseOrAccents } from '../../utils/text';
import { placeSchema } from '../weather/place';
import { type FieldsOf, versionedSchema } from './record';

export const MAX_TRACK_NAME_LENGTH = 60;

export const lapTimeSchema = z.number().min(10).max(600);
export const speedSchema = z.number().min(10).max(300);

/** A track is also a `Place`. */
export const trackSchema = versionedSchema.extend({
  name: z.string().min(1).max(MAX_TRACK_NAME_LENGTH),
  lengthM: z.number().min(200).max(3000).nullable(),
  ...placeSchema.shape,
});
export type Track = z.infer<typeof trackSchema>;

/** A track as a form holds it. It has an id where it was picked from the log. */
export type TrackDraft = FieldsOf<Track> & { id?: string };

export function isSameTrackName(a: string, b: string): boolean {
  return withoutCaseOrAccents(a.trim()) === withoutCaseOrAccents(b.trim());
}
