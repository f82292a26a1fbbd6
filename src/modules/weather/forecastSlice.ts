import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import { trackSchema } from '../logbook/track';
import { forecastSchema } from './forecast';

/** The last forecast fetched. With no track, it is for where the device was. */
export const storedForecastSchema = forecastSchema.extend({ track: trackSchema.nullable() });
export type StoredForecast = z.infer<typeof storedForecastSchema>;

export const forecastSlice = createSlice({
  name: 'forecast',
  initialState: null as StoredForecast | null,
  reducers: {
    forecastFetched: (_forecast, { payload }: PayloadAction<StoredForecast>) => payload,
  },
});

export const { forecastFetched } = forecastSlice.actions;
