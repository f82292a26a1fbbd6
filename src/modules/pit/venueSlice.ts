import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../../utils/schema';
import { SURFACES } from '../logbook/run';
import { type Air, airSchema } from '../weather/airValue';
import type { PlacedForecast } from '../weather/forecast';

/** Where the user is racing. All engines share it. */
export const venueSchema = z.object({
  trackId: idSchema.nullable(),
  surface: z.enum(SURFACES),
  usedAt: timestampSchema,
});
export type Venue = z.infer<typeof venueSchema>;

export const venueSlice = createSlice({
  name: 'venue',
  initialState: null as Venue | null,
  reducers: { venueUsed: (_venue, { payload }: PayloadAction<Venue>) => payload },
});

/** The latest reading, as it came. `selectAirNow` takes it to the track. */
export const airNowSlice = createSlice({
  name: 'airNow',
  initialState: null as Air | null,
  reducers: {
    airRead: (_air, { payload }: PayloadAction<Air | null>) => airSchema.nullable().parse(payload),
  },
});

export const forecastSlice = createSlice({
  name: 'forecast',
  initialState: null as PlacedForecast | null,
  reducers: {
    forecastFetched: (_forecast, { payload }: PayloadAction<PlacedForecast>) => payload,
  },
});

export const { venueUsed } = venueSlice.actions;
export const { airRead } = airNowSlice.actions;
export const { forecastFetched } = forecastSlice.actions;
