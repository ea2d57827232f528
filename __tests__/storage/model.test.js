import * as fc from 'fast-check';
import { boot, faultyDevice } from './device';

const SEQUENCES = Number(process.env.SEQUENCES ?? 150);
const GONE = null;

const operation = fc.record({
  kind: fc.constantFrom(
    'save',
    'save',
    'save',
    'renameCalc',
    'renameProject',
    'deleteCalc',
    'deleteProject',
    'settings',
    'restart',
  ),
  id: fc.constantFrom(...'abcdef'),
  projectId: fc.constantFrom('p', 'q', 'r'),
  faults: fc.array(fc.constantFrom(...Array(9).fill(undefined), 'reject', 'kill', 'kill-after'), {
    maxLength: 5,
  }),
});

/** Each operation, and what it does to one calculation's record. */
function plan({ kind, id, projectId }, name, store) {
  const calc = {
    id,
    name,
    toolId: 'egc',
    codeEdition: '2014',
    inputs: { note: name },
    resultSummary: '',
  };
  const only = (change) => (record, each) => (each === id ? change(record) : record);
  const same = (record) => record;
  return {
    save: [
      () => store.saveCalc({ id: projectId, name }, calc),
      only(() => ({ name, projectId, inputs: calc.inputs })),
    ],
    renameCalc: [() => store.renameCalc(id, name), only((record) => record && { ...record, name })],
    deleteCalc: [() => store.deleteCalc(id), only(() => GONE)],
    deleteProject: [
      () => store.deleteProject(projectId),
      (record) => (record?.projectId === projectId ? GONE : record),
    ],
    renameProject: [() => store.renameProject(projectId, name), same],
    settings: [() => store.writeSettings({ crashReports: true }), same],
  }[kind];
}

async function run(operations) {
  const disk = new Map();
  // What each calculation may be. An acknowledged write settles that; any other may have landed or not.
  const possible = new Map([...'abcdef'].map((id) => [id, [GONE]]));
  let faults = [];
  let device, store;
  let acknowledged = 0;
  const restart = () => (store = boot((device = faultyDevice(disk, () => faults.shift()))));

  restart();
  for (const [index, step] of operations.entries()) {
    if (step.kind === 'restart' || device.isDead()) restart();
    if (step.kind === 'restart') continue;
    faults = [...step.faults];
    const [write, effect] = plan(step, `name ${index}`, store);
    const isAcknowledged = await write().then(
      () => true,
      () => false,
    );
    acknowledged += Number(isAcknowledged && step.kind === 'save');
    for (const [id, before] of possible) {
      const after = before.map((record) => effect(record, id));
      possible.set(id, [...new Set(isAcknowledged ? after : [...before, ...after])]);
    }
  }

  const { projects, damaged } = await boot(faultyDevice(disk)).readProjects();
  expect(damaged).toEqual([]);
  expect(projects.map(({ name }) => name)).not.toContain('Recovered calculations');
  const calcs = projects.flatMap((project) => project.calcs);
  for (const [id, allowed] of possible) {
    const [found, twin] = calcs.filter((calc) => calc.id === id);
    expect(twin).toBeUndefined();
    expect(allowed).toContainEqual(
      found ? { name: found.name, projectId: found.projectId, inputs: found.inputs } : GONE,
    );
  }
  return acknowledged;
}

test(`${SEQUENCES} sequences of writes, faults and kills lose no acknowledged save`, async () => {
  let saves = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(operation, { minLength: 20, maxLength: 20 }), async (operations) => {
      saves += await run(operations);
    }),
    { seed: 220, numRuns: SEQUENCES },
  );
  // A store that refused everything would lose nothing either.
  expect(saves).toBeGreaterThan(2 * SEQUENCES);
}, 900_000);
