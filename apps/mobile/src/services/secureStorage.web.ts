import type { StateStorage } from 'zustand/middleware';

/** Browsers have no keychain; the origin's storage is the nearest equivalent. */
export const secureStorage: StateStorage = localStorage;
