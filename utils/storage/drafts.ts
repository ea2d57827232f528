import type { PersistStorage } from 'zustand/middleware';

/** A phone app is not reloaded under its user, so its drafts stay in memory. */
export const draftStorage = <T>(): PersistStorage<T> | undefined => ({
  getItem: () => null,
  setItem() {},
  removeItem() {},
});
