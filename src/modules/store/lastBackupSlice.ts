import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const lastBackupSlice = createSlice({
  name: 'lastBackupAt',
  initialState: null as string | null,
  reducers: {
    backupMade: (_lastBackupAt, { payload }: PayloadAction<string>) => payload,
  },
});

export const { backupMade } = lastBackupSlice.actions;

/** When the user last closed the warning that the browser may clear the log. */
export const riskNotedSlice = createSlice({
  name: 'riskNotedAt',
  initialState: null as string | null,
  reducers: { riskNoted: (_riskNotedAt, { payload }: PayloadAction<string>) => payload },
});

export const { riskNoted } = riskNotedSlice.actions;
