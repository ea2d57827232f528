import type { Field, Fields, RowsField } from '@/types/field';
import type { Inputs } from '@/types/outcome';
import { isBlank, isInputs, resolve, rowsIn } from './resolve';

/** Writes at a path such as ["supply", "0", "size"], making any rows that lead there. */
export function setAt(
  inputs: Inputs,
  [name = '', index, ...rest]: string[],
  value: unknown,
): Inputs {
  if (index === undefined) return { ...inputs, [name]: value };
  const rows = rowsIn(inputs[name]);
  rows[Number(index)] = setAt(rows[Number(index)] ?? {}, rest, value);
  return { ...inputs, [name]: rowsIn(rows) };
}

/** Rows that ran from the removed one now run from where it did. */
export function withoutRow(field: RowsField, rows: Inputs[], index: number) {
  const pointers = Object.keys(field.row).filter((name) => field.row[name]?.kind === 'earlier-row');
  const repoint = (row: Inputs, name: string) => {
    const target = row[name];
    if (typeof target !== 'number' || target < index) return row;
    return { ...row, [name]: target === index ? rows[index]?.[name] : target - 1 };
  };
  return rows.filter((_, i) => i !== index).map((row) => pointers.reduce(repoint, row));
}

const followsOthers = (field: Field) =>
  field.kind !== 'rows' && typeof field.default === 'function';

/**
 * What was typed with defaults filled in, so that no later default changes a saved result.
 * One worked out from other answers stays open, to follow them when they are edited.
 */
export function withDefaults(fields: Fields, inputs: Inputs): Inputs {
  const { answers, shown } = resolve(fields, inputs);
  const filled = shown
    .filter(([name, field]) => !isBlank(answers[name]) && !followsOthers(field))
    .map(([name, field]) => [
      name,
      field.kind === 'rows'
        ? rowsIn(answers[name]).map((row) => withDefaults(field.row, row))
        : answers[name],
    ]);
  return { ...inputs, ...Object.fromEntries(filled) };
}

export const valueAt = (inputs: Inputs, path: string[]) =>
  path.reduce<unknown>(
    (at, key) => (Array.isArray(at) ? at[Number(key)] : isInputs(at) ? at[key] : undefined),
    inputs,
  );

/** Whether `path` is `parent` or lies under it: "loads.1.kind" is within "loads.1", and "loads.10" is not. */
export const isWithin = (path: string, parent: string) => `${path}.`.startsWith(`${parent}.`);

/** What a new form takes from the settings. They become inputs, so no later setting changes a result. */
export const seededFrom = (settings: Inputs, fields: Fields): Inputs =>
  Object.fromEntries(
    Object.entries(fields).flatMap(([name, field]) =>
      field.kind !== 'rows' && field.setting ? [[name, settings[field.setting]]] : [],
    ),
  );
