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
  inputs: v.custom(isInputs),
  resultSummary: v.string(),
});

/** Checks each record once: a save passes thousands through unchanged. */
function checker<T>(schema: v.GenericSchema) {
  const passed = new WeakSet<object>();
  return (record: unknown): record is T => {
    if (!isInputs(record)) return false;
    if (!passed.has(record) && v.is(schema, record)) passed.add(record);
    return passed.has(record);
  };
}

export const isProject = checker<Project>(project);
export const isCalc = checker<SavedCalc>(savedCalc);

const now = () => new Date().toISOString();

/** Changes the record with this id. Unknown records and fields pass through. */
export const amend = (records: unknown[], id: string, changes: object) =>
  records.map((each) =>
    isInputs(each) && each.id === id ? { ...each, ...changes, updatedAt: now() } : each,
  );

/** Adds the record, or makes `changes` to the one with its id. */
export const upsert = <T extends { id: string }>(
  records: unknown[],
  record: T,
  changes: Partial<T> = record,
) =>
  records.some((each) => isInputs(each) && each.id === record.id)
    ? amend(records, record.id, changes)
    : [...records, { ...record, createdAt: now(), updatedAt: now() }];

export type Filed = Project & { calcs: SavedCalc[] };

export const newestFirst = <T extends Project>(records: T[]) =>
  records
    .map((record) => ({ record, time: Date.parse(record.updatedAt) }))
    .sort((a, b) => b.time - a.time)
    .map(({ record }) => record);

/** Each project with its calculations, plus a stand-in for any that is missing but has some. */
export function fileByProject(projects: Project[], calcs: SavedCalc[]) {
  const byId = new Map<string, Filed>(projects.map((each) => [each.id, { ...each, calcs: [] }]));
  for (const calc of calcs) {
    const { projectId: id, createdAt, updatedAt } = calc;
    const filed = byId.get(id);
    if (filed) filed.calcs.push(calc);
    else byId.set(id, { id, name: 'Recovered calculations', createdAt, updatedAt, calcs: [calc] });
  }
  return newestFirst([...byId.values()]);
}
