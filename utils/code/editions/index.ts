import type { ShownTable } from '@/types/outcome';
import { nec2008 } from './nec2008';
import { nec2014 } from './nec2014';
import type { Edition } from './years';

/** One edition's tables, section numbers and rules. */
export type Nec = typeof nec2014;
export type Section = keyof Nec['cite'];

/** Where a figure came from. With `row`, the result can show that row among its neighbors. */
export type Source = { citation: string; row?: { table: ShownTable; index: number } };
export type Cited<T = number> = Source & { value: T };

export const NEC: Record<Edition, Nec> = { '2008': nec2008, '2014': nec2014 };
