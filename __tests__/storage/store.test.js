import { calculate } from '@/utils/calculate';
import { calcsIn, projectsIn, upsert } from '@/utils/storage/records';
import sample from './samples/format-1.json';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

let device, store;
beforeEach(() => {
  jest.resetModules();
  device = jest.requireMock('@react-native-async-storage/async-storage');
  store = jest.requireActual('@/utils/storage/store');
});
const addProject = () =>
  store.update('projects', (stored) => upsert(stored, { id: 'p2', name: 'B' }));

test('format 1 opens whole, with the same answer', async () => {
  for (const [key, value] of Object.entries(sample))
    await device.setItem(key, JSON.stringify(value));
  expect(projectsIn((await store.read('projects')).value)).toEqual(sample.projects);
  const [calc] = calcsIn((await store.read('savedCalcs')).value);
  expect(calculate(calc.toolId, calc.codeEdition, calc.inputs).headline).toBe(calc.resultSummary);
});

test('nothing is written after a failed read', async () => {
  device.getItem.mockRejectedValueOnce(new Error('disk'));
  await expect(store.read('settings')).rejects.toThrow('could not be read');
  await expect(addProject()).rejects.toThrow('could not be read');
  expect(device.setItem).not.toHaveBeenCalled();
});

test('damaged text is kept aside, and saving works again', async () => {
  await device.setItem('projects', '[{"id":');
  await addProject();
  expect(await store.read('projects')).toMatchObject({
    value: [{ id: 'p2' }],
    damaged: ['[{"id":'],
  });
});

test('unknown records and fields pass through', async () => {
  await device.setItem('projects', '[7, {"id": "p2", "color": "red"}]');
  expect(await addProject()).toMatchObject([7, { name: 'B', color: 'red' }]);
});
