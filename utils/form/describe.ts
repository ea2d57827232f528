import type { Field, Fields, RowsField } from '@/types/field';
import type { Inputs } from '@/types/outcome';
import { showExactly } from '@/utils/format/quantity';
import { capitalize } from '@/utils/format/words';
import { numberIn } from './number';
import { optionFor } from './option';
import { derive, isBlank, resolve, rowsIn } from './resolve';

export const rowName = (field: RowsField, rows: Inputs[], index: number) =>
  field.nameOf?.(rows, index) ?? `${capitalize(field.noun)} ${index + 1}`;

/** The words for an error's path: "Supply wires, row 2, Wire size". */
export function labelAt(fields: Fields, [name = '', index, ...rest]: string[]): string {
  const field = fields[name];
  if (field?.kind !== 'rows' || index === undefined) return field?.label ?? capitalize(name);
  return `${field.label}, row ${Number(index) + 1}, ${labelAt(field.row, rest)}`;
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

/** A line for each input that applies. */
export function describeInputs(
  fields: Fields,
  inputs: Inputs,
  nameRow: (index: number) => string = String,
): string[] {
  const { answers, shown } = resolve(fields, inputs);
  return shown
    .filter(([name]) => !isBlank(answers[name]))
    .flatMap(([name, field]) => {
      if (field.kind !== 'rows')
        return `${field.label}: ${valueText(field, answers[name], answers, nameRow)}`;
      const rows = rowsIn(answers[name]);
      const nameOf = (index: number) => rowName(field, rows, index);
      return rows.map(
        (row, i) =>
          `${field.label}, ${nameOf(i)}: ${describeInputs(field.row, row, nameOf).join('; ')}`,
      );
    });
}
