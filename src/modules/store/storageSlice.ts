import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SaveFailure = 'diskFull' | 'writeFailed';

/** What the user must know about the device's storage. Never stored itself. */
export interface StorageStatus {
  saveFailure: SaveFailure | null;
  /** Records that would not parse at launch. Their bytes stay on the device. */
  unreadableCount: number;
  /** Whether the system has agreed never to clear the storage. `null` until it has been asked. */
  isKept: boolean | null;
}

const initialState: StorageStatus = { saveFailure: null, unreadableCount: 0, isKept: null };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    saveFailed(status, { payload }: PayloadAction<SaveFailure>) {
      status.saveFailure = payload;
    },
    saveSucceeded(status) {
      status.saveFailure = null;
    },
    /** Changes nothing here: like any action, it starts a write of whatever is unsaved. */
    saveRetried() {},
    unreadableAcknowledged(status) {
      status.unreadableCount = 0;
    },
    damageCounted(status, { payload }: PayloadAction<number>) {
      status.unreadableCount = payload;
    },
    keepingAnswered(status, { payload }: PayloadAction<boolean>) {
      status.isKept = payload;
    },
  },
});

export const {
  saveFailed,
  saveSucceeded,
  saveRetried,
  unreadableAcknowledged,
  damageCounted,
  keepingAnswered,
} = storageSlice.actions;
