import { useEffect } from 'react';
import { create } from 'zustand';
import { onOutsideChange } from '@/utils/storage/lock';
import { readProjects } from '@/utils/storage/projects';
import type { Filed } from '@/utils/storage/records';
import { showSaveFailure } from './useToast';

type State = {
  status: 'loading' | 'ready' | 'unreadable';
  projects: Filed[];
  damaged: string[];
};

const useStore = create<State>(() => ({ status: 'loading', projects: [], damaged: [] }));

const load = () =>
  readProjects().then(
    (stored) => useStore.setState({ status: 'ready', ...stored }),
    () => useStore.setState({ status: 'unreadable' }),
  );
onOutsideChange(load);

/** Loads on first use, so that the calculators never wait for projects. */
export function useProjects() {
  const state = useStore();
  useEffect(() => {
    if (useStore.getState().status === 'loading') void load();
  }, []);
  return state;
}

/** Waits for a write, shows what is stored now, and says whether the write was made. */
export async function commit(write: Promise<unknown>) {
  const isWritten = await write.then(
    () => true,
    (error) => {
      showSaveFailure(error);
      return false;
    },
  );
  await load();
  return isWritten;
}
