import type { Project, SavedCalc } from '@/types/saved';
import { amend, fileByProject, isCalc, isProject, upsert } from './records';
import { read, transact } from './store';

export type Named = Pick<Project, 'id' | 'name'>;
export type NewCalc = Omit<SavedCalc, 'projectId' | 'createdAt' | 'updatedAt'>;

/** `damaged` is the text of whatever is kept but cannot be shown. */
export async function readProjects() {
  const [projects, calcs] = await Promise.all([read('projects'), read('savedCalcs')]);
  const unknown = [
    ...projects.value.filter((record) => !isProject(record)),
    ...calcs.value.filter((record) => !isCalc(record)),
  ];
  return {
    projects: fileByProject(projects.value.filter(isProject), calcs.value.filter(isCalc)),
    damaged: [
      ...projects.damaged,
      ...calcs.damaged,
      ...unknown.map((each) => JSON.stringify(each)),
    ],
  };
}

/** The project goes first, so that a kill between the writes never leaves the calculation homeless. */
export const saveCalc = ({ id, name }: Named, calc: NewCalc) =>
  transact(async (update) => {
    // An existing project keeps its name, which another tab may have just changed.
    await update('projects', (stored) => upsert(stored, { id, name }, {}));
    await update('savedCalcs', (stored) => upsert(stored, { ...calc, projectId: id }));
  });

export const renameProject = (id: string, name: string) =>
  transact((update) => update('projects', (stored) => upsert(stored, { id, name })));

export const renameCalc = (id: string, name: string) =>
  transact((update) => update('savedCalcs', (stored) => amend(stored, id, { name })));

export const deleteCalc = (id: string) =>
  transact((update) =>
    update('savedCalcs', (stored) => stored.filter((each) => !(isCalc(each) && each.id === id))),
  );

/** The calculations go first, so that a kill between the writes leaves only an empty project. */
export const deleteProject = (id: string) =>
  transact(async (update) => {
    await update('savedCalcs', (stored) =>
      stored.filter((each) => !(isCalc(each) && each.projectId === id)),
    );
    await update('projects', (stored) =>
      stored.filter((each) => !(isProject(each) && each.id === id)),
    );
  });
