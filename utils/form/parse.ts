import type { ChoiceField, Fields, NumberField, RowsField, ScalarField } from '@/types/field';
import type { Errors, Inputs } from '@/types/outcome';
import { formatNumber, withUnit } from '@/utils/format/quantity';
import { plural } from '@/utils/format/words';
import type { Input } from './fields';
import { nameProblem } from './name';
import { numberIn, type Reading, readNumber } from './number';
import { optionFor } from './option';
import { derive, isBlank, resolve, rowsIn } from './resolve';

export const REQUIRED = 'Required';
export const MAX_ROWS = 200;
const LARGEST_NUMBER = 1e9;
// Dividing by anything smaller could overflow.
const SMALLEST_NUMBER = 1e-6;

type Read = { value: unknown } | { problem: string };

export function readQuantity(field: NumberField, raw: unknown, siblings: Inputs): Reading {
  const unit = derive(field.unit, siblings);
  const reading = readNumber(raw, unit);
  if ('problem' in reading) return reading;
  const { value } = reading;
  const { min = SMALLEST_NUMBER, max = LARGEST_NUMBER } = field;
  const limit = (n: number) => withUnit(formatNumber(n, 6), unit);
  if (field.whole && !Number.isInteger(value)) return { problem: 'Enter a whole number' };
  if (field.min === undefined && value <= 0) return { problem: 'Must be more than 0' };
  if (value < min) return { problem: `At least ${limit(min)}` };
  return value > max ? { problem: `At most ${limit(max)}` } : reading;
}

function readChoice(field: ChoiceField, raw: unknown, siblings: Inputs): Read {
  const option = optionFor(field, raw);
  if (!option) return { problem: 'Choose one from the list' };
  const problem = field.rejects?.(option.value, siblings);
  return problem ? { problem } : option;
}

function readScalar(field: ScalarField, raw: unknown, siblings: Inputs, rowIndex: number): Read {
  const isBlankWord = typeof raw === 'string' && raw.trim().toLowerCase() === field.blankWord;
  if (isBlank(raw) || isBlankWord) {
    // A cleared extra is none. Any other cleared field waits to be filled, default or not.
    if (field.default === 0) return { value: 0 };
    return derive(field.optional, siblings) ? { value: undefined } : { problem: REQUIRED };
  }
  switch (field.kind) {
    case 'number':
      return readQuantity(field, raw, siblings);
    case 'choice':
      return readChoice(field, raw, siblings);
    case 'toggle':
      return typeof raw === 'boolean' ? { value: raw } : { problem: 'Choose on or off' };
    case 'text': {
      if (typeof raw !== 'string') return { problem: 'Enter text' };
      const problem = nameProblem(raw);
      return problem ? { problem } : { value: raw.trim() };
    }
    case 'earlier-row': {
      const value = numberIn(raw, 'plain') ?? -1;
      const isEarlier = Number.isInteger(value) && value >= 0 && value < rowIndex;
      return isEarlier ? { value } : { problem: 'Choose one listed above this' };
    }
  }
}

function listProblem({ noun, min = 0, max = MAX_ROWS }: RowsField, raw: unknown) {
  if (!Array.isArray(raw) && !isBlank(raw)) return 'Must be a list';
  const length = Array.isArray(raw) ? raw.length : 0;
  if (length < min) return `Enter at least ${plural(min, noun)}`;
  return length > max ? `At most ${plural(max, 'row')}` : undefined;
}

export function parse<F extends Fields>(fields: F, inputs: Inputs) {
  const errors: Errors = {};

  function readAll(fields: Fields, inputs: Inputs, prefix: string, rowIndex: number): Inputs {
    const { answers, shown } = resolve(fields, inputs);
    const values = { ...answers };
    for (const [name, field] of Object.entries(fields))
      if (field.kind === 'rows') values[name] = [];

    for (const [name, field] of shown) {
      const [raw, path] = [answers[name], prefix + name];
      if (field.kind === 'rows') {
        const problem = listProblem(field, raw);
        if (problem) errors[path] = problem;
        else
          values[name] = rowsIn(raw).map((row, i) => readAll(field.row, row, `${path}.${i}.`, i));
      } else {
        const read = readScalar(field, raw, answers, rowIndex);
        if ('problem' in read) errors[path] = read.problem;
        else values[name] = read.value;
      }
    }
    return values;
  }

  const input = readAll(fields, inputs, '', 0) as Input<F>;
  return Object.keys(errors).length > 0
    ? { ok: false as const, errors }
    : { ok: true as const, input };
}
