import type { Field, Fields } from '@/types/field';
import type { Inputs } from '@/types/outcome';
import { rowsIn } from './resolve';

function pagesOfField(field: Field) {
  if (field.kind !== 'rows' || !field.pageOf) return field.page ? [field.page] : [];
  const { pageOf, quickAdd = [] } = field;
  return quickAdd.map(({ row }) => pageOf(row([])));
}

/** The steps of a form, in order; none if it is all on one. */
export const pagesOf = (fields: Fields) => [
  ...new Set(Object.values(fields).flatMap(pagesOfField)),
];

export const isOnPage = (field: Field, page: string | undefined) =>
  page === undefined || pagesOfField(field).includes(page);

/** The step that shows the field at this path. */
export function pageAt(fields: Fields, inputs: Inputs, [name = '', index]: string[]) {
  const field = fields[name];
  const row = rowsIn(inputs[name])[Number(index)];
  return field?.kind === 'rows' && field.pageOf && row ? field.pageOf(row) : field?.page;
}
