import type { StoreApi } from 'zustand/vanilla';

import type { PhotoFiles } from '@/services/interfaces/photoFiles';
import type { TokenStore } from '@/services/interfaces/tokenStore';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

import type { StoreState } from './state';

export type StoreDependencies = {
  apiUrl: string;
  keyValueStorage: KeyValueStorage;
  tokenStore: TokenStore;
  photoFiles: PhotoFiles;
  createUuid(): string;
  reportError(error: unknown): void;
  /** The device clock, in milliseconds since the Unix epoch. */
  getTime?(): number;
  /** Returns a function that cancels the timer. */
  startTimer?(callback: () => void, delayMs: number): () => void;
};

/** What every part of one store shares. */
export type StoreContext = Required<StoreDependencies> & { state: StoreApi<StoreState> };
