import { createJSONStorage } from 'zustand/middleware';

/** Each tab keeps its own drafts across a reload, which is how a new build arrives. */
export const draftStorage = <T>() => createJSONStorage<T>(() => sessionStorage);
