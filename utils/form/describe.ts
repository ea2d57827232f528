import type { Field, Fields, RowsField } from '@/types/field';
import type { Inputs } from '@/types/outcome';
import { NO_VALUE, showExactly } from '@/utils/format/quantity';
import { capitalize } from '@/utils/format/words';
import { numberIn } from './number';
import { optionFor } from './option';
import { derive, isBlank, resolve, rowsIn } from './resolve';

export const rowName = (field: RowsField, rows: Inputs[], index: number) =>
  field.nameOf?.(rows, index) ?? `${capitalize(field.noun)} ${index + 1}`;

/** The words for an error's path: "Wire 2, Wire size". */
export function labelAt(
  fields: Fields,
  inputs: Inputs,
  [name = '', index, ...rest]: string[],
): string {
  const field = fields[name];
  if (field?.kind !== 'rows' || index === undefined) return field?.label ?? capitalize(name);
  const [rows, at] = [rowsIn(inputs[name]), Number(index)];
  return `${rowName(field, rows, at)}, ${labelAt(field.row, rows[at] ?? {}, rest)}`;
}

function valueText(
  field: Field,
  raw: unknown,
  answers: Inputs,
  nameRow: (index: number) => string,
) {
  if (field.kind === 'choice') return optionFor(field, raw)?.label ?? String(raw);
  if (field.kind === 'toggle') return raw ? 'Yes' : 'No';
  if (field.kind === 'earlier-row') return nameRow(Number(raw));
  if (field.kind !== 'number') return String(raw);
  const unit = derive(field.unit, answers);
  const number = numberIn(raw, unit);
  return number === undefined ? String(raw) : showExactly(number, unit);
}

/** A line for each input that applies. A list within a row gets lines of its own. */
export function describeInputs(
  fields: Fields,
  inputs: Inputs,
  nameRow: (index: number) => string = String,
): { own: string[]; listed: string[] } {
  const { answers, shown } = resolve(fields, inputs);
  const [own, listed]: [string[], string[]] = [[], []];
  for (const [name, field] of shown) {
    if (field.kind === 'rows') {
      const rows = rowsIn(answers[name]);
      const nameOf = (index: number) => rowName(field, rows, index);
      for (const [index, row] of rows.entries()) {
        const lines = describeInputs(field.row, row, nameOf);
        const isNamedForRows = field.label.toLowerCase() === `${field.noun}s`;
        const where = isNamedForRows ? nameOf(index) : `${field.label}, ${nameOf(index)}`;
        listed.push(
          `${where} (${lines.own.join('; ')})`,
          ...lines.listed.map((line) => `${where}, ${line}`),
        );
      }
    } else if (!isBlank(answers[name]))
      own.push(`${field.label}: ${valueText(field, answers[name], answers, nameRow)}`);
    else if (field.blankLabel) own.push(`${field.label}: ${field.blankLabel}`);
  }
  return { own, listed };
}

/** For inputs whose fields this version does not know: each under its stored name. */
export const describeUnknown = (value: unknown, path: string[] = []): string[] =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, item]) =>
        describeUnknown(item, [...path, Array.isArray(value) ? `${Number(key) + 1}` : key]),
      )
    : [`${path.join(' ')}: ${isBlank(value) ? NO_VALUE : String(value)}`];
