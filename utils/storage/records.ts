import * as v from 'valibot';
import type { Project, SavedCalc } from '@/types/saved';
import { isInputs } from '@/utils/form/resolve';

const date = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
const project = v.object({ id: v.string(), name: v.string(), createdAt: date, updatedAt: date });
const savedCalc = v.object({
  ...project.entries,
  projectId: v.string(),
  toolId: v.string(),
  codeEdition: v.string(),
  inputs: v.record(v.string(), v.unknown()),
  resultSummary: v.string(),
});

export const projectsIn = (records: unknown[]): Project[] =>
  records.filter((record) => v.is(project, record));
export const calcsIn = (records: unknown[]): SavedCalc[] =>
  records.filter((record) => v.is(savedCalc, record));

/** Adds the record or updates the one with its id. Unknown records and fields pass through. */
export function upsert(records: unknown[], record: Omit<Project, 'createdAt' | 'updatedAt'>) {
  const now = new Date().toISOString();
  const old = records.filter(isInputs).find(({ id }) => id === record.id);
  const next = { createdAt: now, ...old, ...record, updatedAt: now };
  return old ? records.map((each) => (each === old ? next : each)) : [...records, next];
}

/** The projects, plus a stand-in for any that is missing but still has calculations. */
export function withOrphans(projects: Project[], calcs: SavedCalc[]) {
  const byId = new Map(projects.map((each) => [each.id, each]));
  for (const { projectId: id, createdAt, updatedAt } of calcs)
    if (!byId.has(id)) byId.set(id, { id, name: 'Recovered calculations', createdAt, updatedAt });
  return [...byId.values()];
}
