import { useEffect } from 'react';
import { create } from 'zustand';
import type { Project, SavedCalc } from '@/types/saved';
import { onOutsideChange } from '@/utils/storage/lock';
import { calcsIn, projectsIn, upsert } from '@/utils/storage/records';
import { read, update } from '@/utils/storage/store';

type State = {
  status: 'loading' | 'ready' | 'unreadable';
  projects: Project[];
  calcs: SavedCalc[];
  damaged: string[];
};

const useStore = create<State>(() => ({ status: 'loading', projects: [], calcs: [], damaged: [] }));

const load = () =>
  Promise.all([read('projects'), read('savedCalcs')]).then(
    ([projects, calcs]) =>
      useStore.setState({
        status: 'ready',
        projects: projectsIn(projects.value),
        calcs: calcsIn(calcs.value),
        damaged: [...projects.damaged, ...calcs.damaged],
      }),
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

/** The project goes first, so that a kill between the writes never leaves the calculation homeless. */
export async function saveCalc(
  { id, name }: Pick<Project, 'id' | 'name'>,
  calc: Omit<SavedCalc, 'projectId' | 'createdAt' | 'updatedAt'>,
) {
  const projects = await update('projects', (stored) => upsert(stored, { id, name }));
  const record = { ...calc, projectId: id };
  const calcs = await update('savedCalcs', (stored) => upsert(stored, record));
  useStore.setState({ projects: projectsIn(projects), calcs: calcsIn(calcs) });
}
