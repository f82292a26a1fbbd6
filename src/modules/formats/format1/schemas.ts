import { z } from 'zod';
import { idSchema, timestampSchema } from '../../../utils/schema';
import type { Parsed } from '../rawData';

// What Spillo 1.0 wrote. Frozen: nothing here may follow today's model.

const between = (min: number, max: number): z.ZodNumber => z.number().min(min).max(max);

const name = z.string().min(1).max(40);
const airDensity = between(0.7, 1.52);
const altitudeM = between(-100, 4000);
const lapTimeS = between(10, 600).nullable();
const verdict = z.enum(['lean', 'good', 'rich']).nullable();
const stamped = { id: idSchema, updatedAt: timestampSchema };

const needle = z.object({
  name: z.string().min(1).max(12),
  shankMm: between(2, 2.75),
  tipMm: between(0.3, 2.5),
  taperLengthMm: between(20, 55),
  breakDiameterMm: between(0.3, 2.75).nullable(),
  breakFromTipMm: between(1, 55).nullable(),
  parallelTipMm: between(0, 30).nullable(),
  grooves: between(3, 5).int(),
});

const kart = z.object({
  engineBrand: name,
  engineModel: name,
  fuel: z.object({ fuelDensity: between(0.68, 0.8), oilMixPct: between(0, 10) }),
  carb: z.object({
    mainJet: between(100, 200).int(),
    idleJet: between(30, 80).int(),
    idleDiffuser: z
      .string()
      .regex(/^(B[3-6]\d|CD1)$/)
      .nullable(),
    needle: needle.shape.name,
    ownNeedle: needle.optional(),
    clipPos: between(1, 5).int(),
    clipShim: z.boolean(),
    atomiser: z.string().regex(/^D[PQ]2[5-7]\d$/),
    airScrewTurns: between(0, 4).multipleOf(0.25),
    slideCutaway: z.enum(['40', '45', '50', '55']).nullable(),
    floatLevelMm: between(0, 30).nullable(),
    highScrewTurns: between(0, 4).nullable(),
    lowScrewTurns: between(0, 4).nullable(),
  }),
  airDensity,
});
export type Kart = z.infer<typeof kart>;

const conditions = z.object({
  tempC: between(-20, 50),
  humidityPct: between(0, 100),
  pressureHpa: between(700, 1100),
  altitudeM,
});
export type Conditions = z.infer<typeof conditions>;

const track = z.object({
  name: z.string().min(1).max(60),
  lengthM: between(200, 3000),
  lapTimeS,
  maxSpeedKmh: between(10, 300).nullable(),
  lat: between(-90, 90).nullable(),
  lon: between(-180, 180).nullable(),
  altitudeM: altitudeM.nullable(),
});
export type Track = z.infer<typeof track>;

/** A setup's weather and track have the setup's id. */
export const TABLES = {
  setups: kart.extend({
    ...stamped,
    name,
    trackId: idSchema.nullable(),
    visible: z.boolean(),
    lineColor: between(0, 7).int(),
    createdAt: timestampSchema,
  }),
  weather: conditions.extend({
    ...stamped,
    source: z.enum(['manual', 'station', 'model', 'forecast']),
    fetchedAt: timestampSchema.nullable(),
    observedAt: timestampSchema.nullable(),
    station: z
      .object({
        id: z.string(),
        name: z.string(),
        distanceKm: z.number().min(0),
        elevationM: z.number(),
      })
      .nullable(),
  }),
  tracks: track.extend(stamped),
  notes: z.object({
    ...stamped,
    setupId: idSchema,
    text: z.string().max(2000),
    session: z.string().max(40),
    rating: between(1, 5).int().nullable(),
    run: kart.extend({ conditions: conditions.nullable(), trackName: z.string().nullable() }),
    feel: z.object({ idle: verdict, needle: verdict, main: verdict }),
    plug: verdict,
    piston: verdict,
    surface: z.enum(['dry', 'wet']).nullable(),
    bestLapS: lapTimeS,
    peakExhaustC: between(100, 1000).nullable(),
    peakWaterC: between(0, 130).nullable(),
    peakRpm: between(1000, 25000).nullable(),
    createdAt: timestampSchema,
  }),
  needles: needle.extend(stamped),
};

export const SINGLES = {
  referenceId: idSchema,
  preferences: z.object({
    language: z.enum(['en', 'it', 'es', 'fr']).nullable(),
    theme: z.enum(['system', 'light', 'dark']),
    units: z.enum(['metric', 'imperial']),
    weatherService: z.enum(['station', 'model']),
  }),
  partsList: z.object({
    enabledJets: z.array(z.number().int()),
    enabledNeedles: z.array(z.string()),
    enabledAtomisers: z.array(z.string()),
    /** `null` until the user changed it. */
    updatedAt: timestampSchema.nullable(),
  }),
  forecast: z.object({
    hours: z.array(
      z.object({
        time: timestampSchema,
        tempC: z.number(),
        humidityPct: z.number(),
        pressureHpa: z.number(),
      }),
    ),
    altitudeM: z.number(),
    timeZone: z.string(),
    utcOffsetS: z.number(),
    fetchedAt: timestampSchema,
    track: track.nullable(),
  }),
  lastBackupAt: timestampSchema,
};

export type Setup = z.infer<typeof TABLES.setups>;
export type Weather = z.infer<typeof TABLES.weather>;
export type Note = z.infer<typeof TABLES.notes>;

type Log = Parsed<typeof TABLES, typeof SINGLES>;
export type Tables = Log['tables'];
export type Singles = Log['singles'];
