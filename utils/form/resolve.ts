import type { Derived, Field, Fields, RowsField } from '@/types/field';
import type { Inputs } from '@/types/outcome';
import { optionFor } from './option';

export const isInputs = (raw: unknown): raw is Inputs =>
  typeof raw === 'object' && raw !== null && !Array.isArray(raw);

export const isBlank = (raw: unknown) =>
  raw == null ||
  (typeof raw === 'string' && raw.trim() === '') ||
  (Array.isArray(raw) && raw.length === 0);

const EMPTY_ROW: Inputs = {};
export const rowsIn = (raw: unknown): Inputs[] =>
  Array.isArray(raw) ? [...raw].map((row) => (isInputs(row) ? row : EMPTY_ROW)) : [];

export const derive = <T extends string | number | boolean | undefined>(
  setting: Derived<T>,
  siblings: Inputs,
) => (typeof setting === 'function' ? setting(siblings) : setting);

export const defaultOf = (field: Field, siblings: Inputs) =>
  field.kind === 'rows'
    ? undefined
    : derive<string | number | boolean | undefined>(field.default, siblings);

/** The blank rows that a list shows before anything is entered. */
export const starterCount = (field: RowsField) => field.starters ?? field.min ?? 0;

/** A list's rows as the form shows them, with its blank starters. */
export function rowsShown(field: RowsField, raw: unknown) {
  const rows = rowsIn(raw);
  while (rows.length < starterCount(field)) rows.push(EMPTY_ROW);
  return rows;
}

export type Resolved = {
  /** Each field's answer: what was typed, else its default. */
  answers: Inputs;
  /** The fields that apply, in order. */
  shown: [string, Field][];
};

/** Other fields judge by the option itself, however it was spelled. */
const settled = (field: Field, raw: unknown) =>
  field.kind === 'choice' ? (optionFor(field, raw)?.value ?? raw) : raw;

/** The form, the parser and the shared text all start here, so they agree on what applies. */
export function resolve(fields: Fields, inputs: Inputs): Resolved {
  const entries = Object.entries(fields);
  const answers: Inputs = {};
  // Fixed defaults go in first, so that a field may depend on one declared after it.
  for (const [name, field] of entries) {
    const fixed = 'default' in field && typeof field.default !== 'function';
    answers[name] = settled(field, inputs[name]) ?? (fixed ? field.default : undefined);
  }
  const shown = entries.filter(([name, field]) => {
    const applies = field.when?.(answers) ?? true;
    answers[name] = (applies ? answers[name] : undefined) ?? defaultOf(field, answers);
    return applies;
  });
  return { answers, shown };
}
