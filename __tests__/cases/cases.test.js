import { calculate } from '@/utils/calculate';
import { NEC } from '@/utils/code/editions';
import { CATALOG } from '@/utils/tools/catalog';
import { examples } from './examples';

const CITATION =
  /\d{3}\.\d|Chapter 9|Article 220|Annex D|^(Trade geometry|Ohm’s law|Nameplate|As entered)/;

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

test.each(CATALOG.filter(({ screen }) => screen === 'tool'))(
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
        expect(reference).toMatch(CITATION);
        expect(reference).toMatch(new RegExp(`\\d.*, ${edition}$|^\\D+$`));
        for (const step of steps) expect(step.citation).toMatch(CITATION);
      }
    }
  },
);
