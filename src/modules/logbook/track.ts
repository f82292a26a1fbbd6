import { z } from 'zod';
import { idSchema, timestampSchema } from '../../utils/schema';
import { conditionsSchema, coordinatesSchema } from '../weather/weather';

export const MAX_TRACK_NAME_LENGTH = 60;

export const lapTimeSchema = z.number().min(10).max(600);

export const trackSchema = z.object({
  name: z.string().min(1).max(MAX_TRACK_NAME_LENGTH),
  lengthM: z.number().min(200).max(3000),
  lapTimeS: lapTimeSchema.nullable(),
  maxSpeedKmh: z.number().min(10).max(300).nullable(),
  lat: coordinatesSchema.shape.lat.nullable(),
  lon: coordinatesSchema.shape.lon.nullable(),
  altitudeM: conditionsSchema.shape.altitudeM.nullable(),
});
export type Track = z.infer<typeof trackSchema>;

export const trackRecordSchema = trackSchema.extend({ id: idSchema, updatedAt: timestampSchema });
export type TrackRecord = z.infer<typeof trackRecordSchema>;
