import { stillAgrees } from '@/utils/summary';
import { boot, faultyDevice } from './device';
import sample from './samples/format-1.json';

const [calc] = sample.savedCalcs;
const diskOf = (data) =>
  new Map(
    Object.entries(data).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
const saveAnother = (store, changes) =>
  store.saveCalc({ id: 'p2', name: 'B' }, { ...calc, id: 'c2', ...changes });

test('format 1 opens whole, with the same answer', async () => {
  const store = boot(faultyDevice(diskOf(sample)));
  expect(await store.readProjects()).toEqual({
    projects: [{ ...sample.projects[0], calcs: [calc] }],
    damaged: [],
  });
  expect(stillAgrees(calc)).toBe(true);
  expect(await store.readSettings()).toEqual({
    defaultEdition: '2008',
    tempUnit: 'C',
    ambientDefault: 30,
    bendDisplay: 'fraction',
    fractionDenominator: 16,
    crashReports: false,
  });
});

test('nothing is written after a failed read', async () => {
  const [disk, faults] = [diskOf(sample), ['reject']];
  const store = boot(faultyDevice(disk, () => faults.shift()));
  await expect(store.readSettings()).rejects.toThrow('could not be read');
  await expect(saveAnother(store)).rejects.toThrow('could not be read');
  expect(disk).toEqual(diskOf(sample));
});

test('damaged text is kept aside, and saving works again', async () => {
  const store = boot(faultyDevice(diskOf({ projects: '[{"id":' })));
  await saveAnother(store);
  expect(await store.readProjects()).toMatchObject({
    projects: [{ id: 'p2' }],
    damaged: ['[{"id":'],
  });
});

test('bad records and unknown fields pass through every kind of write', async () => {
  const bad = { id: 'c9', projectId: 'p2', inputs: 'none' };
  const disk = diskOf({
    projects: [7, { ...sample.projects[0], color: 'red' }],
    savedCalcs: [bad, { ...calc, pinned: true }],
    settings: { theme: 'blue', defaultEdition: '2026' },
  });
  const store = boot(faultyDevice(disk));
  await saveAnother(store);
  await store.renameProject('p1', 'A');
  await store.renameCalc('c1', 'Feeder');
  await store.deleteProject('p2');
  await store.writeSettings({ crashReports: true });
  expect(JSON.parse(disk.get('projects'))).toMatchObject([7, { name: 'A', color: 'red' }]);
  expect(JSON.parse(disk.get('savedCalcs'))).toMatchObject([bad, { name: 'Feeder', pinned: true }]);
  expect(JSON.parse(disk.get('settings'))).toEqual({
    theme: 'blue',
    defaultEdition: '2026',
    crashReports: true,
  });
  expect((await store.readSettings()).defaultEdition).toBe('2014');
});

test('the size limit counts bytes, not characters', async () => {
  const store = boot(faultyDevice(new Map()));
  await saveAnother(store, { resultSummary: 'a'.repeat(600_000) });
  await expect(saveAnother(store, { resultSummary: '電'.repeat(600_000) })).rejects.toThrow('full');
});
