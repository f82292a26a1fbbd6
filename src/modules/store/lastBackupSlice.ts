import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const lastBackupSlice = createSlice({
  name: 'lastBackupAt',
  initialState: null as string | null,
  reducers: {
    backupMade: (_lastBackupAt, { payload }: PayloadAction<string>) => payload,
  },
});

export const { backupMade } = lastBackupSlice.actions;
