import fs from 'node:fs';
import path from 'node:path';
import { calculate } from '@/utils/calculate';
import { NEC } from '@/utils/code/editions';
import { CATALOG } from '@/utils/tools/catalog';

const folder = path.resolve('__tests__/cases');
const examples = fs
  .readdirSync(folder)
  .filter((name) => name.endsWith('.jsonl'))
  .flatMap((name) => fs.readFileSync(path.join(folder, name), 'utf8').trim().split('\n'))
  .map((line) => JSON.parse(line));

function expectMatch(got, want, tolerance, key) {
  if (typeof want === 'number')
    return expect(Math.abs(got - want)).toBeLessThanOrEqual(tolerance[key] ?? 1e-6);
  if (want === null || typeof want !== 'object') return expect(got).toBe(want);
  if (Array.isArray(want)) expect(got).toHaveLength(want.length);
  for (const [name, item] of Object.entries(want))
    expectMatch(got[name], item, tolerance, name in tolerance ? name : key);
}

test.each(examples)('$id: $why', (example) => {
  const outcome = calculate(example.tool, example.edition, example.inputs);
  if (example.error) return expect(Object.keys(outcome.errors)).toContain(example.error);
  expectMatch(outcome.values, example.expect, example.tolerance ?? {});
  expect(outcome.notes.map((note) => note.id)).toEqual(expect.arrayContaining(example.notes ?? []));
});

test.each(CATALOG)(
  '$id has its tables and citations in each edition that it claims',
  ({ id, editions }) => {
    for (const edition of editions) {
      for (const table of Object.values(NEC[edition].tables)) {
        expect(table.rows.length).toBeGreaterThan(0);
        expect(table.citation).toMatch(/\d/);
      }
      const answers = examples
        .filter(({ tool }) => tool === id)
        .map(({ inputs }) => calculate(id, edition, inputs))
        .filter(({ ok }) => ok);
      expect(answers.length).toBeGreaterThan(0);
      for (const { reference, steps } of answers) {
        expect(reference).toMatch(new RegExp(`250.*, ${edition}$`));
        for (const step of steps) expect(step.citation).toMatch(/\d/);
      }
    }
  },
);
