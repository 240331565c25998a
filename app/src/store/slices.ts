import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Day, localDay } from '@almirah/core/basics/dates';

import type { ApiErrorKind } from '../api';

export interface SyncProblem {
  kind: ApiErrorKind;
  message: string;
}

interface StatusState {
  today: Day;
  /** What the phone's own watch on the server's health last said. */
  reachable: boolean;
  sessionExpired: boolean;
  /** The session ended because the account was deleted elsewhere. */
  accountDeleted: boolean;
  storageFull: boolean;
  /** Why the last try at records, or at photos, failed. Both are retried. */
  recordsProblem: SyncProblem | null;
  photosProblem: SyncProblem | null;
  /** From 0 to 1 while a pull of several pages runs. */
  pullProgress: number | null;
  /** Milliseconds since 1970, by the phone's clock. */
  syncedAt: number | null;
}

export const statusSlice = createSlice({
  name: 'status',
  initialState: (): StatusState => ({
    today: localDay(),
    reachable: true,
    sessionExpired: false,
    accountDeleted: false,
    storageFull: false,
    recordsProblem: null,
    photosProblem: null,
    pullProgress: null,
    syncedAt: null,
  }),
  reducers: {
    statusChanged(state, { payload }: PayloadAction<Partial<StatusState>>) {
      Object.assign(state, payload);
    },
  },
});
export const { statusChanged } = statusSlice.actions;

/** Photos that the server lacks, by key, each with why it was refused, if so. */
type WaitingPhotos = Record<string, string | null>;

export const photosSlice = createSlice({
  name: 'photos',
  initialState: {} as WaitingPhotos,
  reducers: {
    photosQueued(state, { payload }: PayloadAction<WaitingPhotos>) {
      Object.assign(state, payload);
    },
    photoDropped(state, { payload }: PayloadAction<string>) {
      delete state[payload];
    },
  },
});
export const { photosQueued, photoDropped } = photosSlice.actions;

export const localSlice = createSlice({
  name: 'local',
  initialState: {} as Record<string, unknown>,
  reducers: {
    localValueSet(
      state,
      { payload }: PayloadAction<{ name: string; value: unknown }>,
    ) {
      state[payload.name] = payload.value;
    },
  },
});
export const { localValueSet } = localSlice.actions;
