import * as fc from 'fast-check';
import { calculate } from '@/utils/calculate';
import { withDefaults } from '@/utils/form/edit';
import { CATALOG } from '@/utils/tools/catalog';
import { findTool } from '@/utils/tools/registry';
import { answeredFor } from '../cases/examples';
import { holds } from './holds';

const TOOLS = CATALOG.filter(({ screen }) => screen === 'tool');

function plausible(field) {
  if (field.kind === 'rows') return fc.array(inputsFor(field.row), { minLength: 1, maxLength: 3 });
  if (field.kind === 'choice') return fc.constantFrom(...field.options.map(({ value }) => value));
  if (field.kind === 'toggle') return fc.boolean();
  if (field.kind === 'text') return fc.constant('Shop');
  const { min = 1e-6, max = 1e9 } = field;
  return fc.oneof(fc.nat(3), fc.nat(Math.min(max, 30_000)), fc.constantFrom(min, max));
}
const valueFor = (field) =>
  fc.oneof(
    { weight: 20, arbitrary: plausible(field) },
    { weight: field.more ? 40 : 3, arbitrary: fc.constant(undefined) },
    fc.anything({ withNullPrototype: true }),
  );
const inputsFor = (fields) =>
  fc.record(
    Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, valueFor(field)])),
  );

function expectAnswerOrFieldError(id, year, inputs) {
  const outcome = calculate(id, year, inputs);
  const { values, errors, ...words } = outcome;
  expect(JSON.stringify(errors ?? words)).not.toMatch(/NaN|Infinity|undefined|null/);
  JSON.stringify(values ?? {}, (_, value) => {
    if (typeof value !== 'object')
      expect([NaN, Infinity, -Infinity, undefined]).not.toContain(value);
    return value;
  });
  for (const path of Object.keys(errors ?? {}))
    expect(findTool(id).fields).toHaveProperty(path.split('.')[0]);
}

describe.each(TOOLS)('$id', ({ id }) => {
  const { fields } = findTool(id);

  test('gives an answer or a field error for any input', () =>
    holds(inputsFor(fields), (year, inputs) => expectAnswerOrFieldError(id, year, inputs)));

  // Wholly random input seldom gets past the parser.
  test('does so when one field of a good input is changed', () =>
    holds(
      fc.constantFrom(...answeredFor(id)),
      fc.oneof(
        ...Object.entries(fields).map(([name, field]) => fc.record({ [name]: valueFor(field) })),
      ),
      (year, { inputs }, change) => expectAnswerOrFieldError(id, year, { ...inputs, ...change }),
    ));

  test('answers the same from its saved inputs', () => {
    for (const { edition, inputs } of answeredFor(id)) {
      const saved = JSON.parse(JSON.stringify(withDefaults(fields, inputs)));
      expect(calculate(id, edition, saved)).toEqual(calculate(id, edition, inputs));
    }
  });
});
