import type { RowsOptions } from '@/types/field';
import type { Nec } from '@/utils/code/editions';
import { mixesMetals, phaseArea, type WireRow } from '@/utils/code/grounding';
import { type Metal, tooSmallToParallel } from '@/utils/code/wire';
import { choice, count, rows } from '@/utils/form/fields';
import { shortWireName } from '@/utils/format/wire';
import { METALS, notBuildingWire, parallelMinimum, SIZES } from '../wireFields';
import type { Worksheet } from '../worksheet';

export const MAX_GROUNDING_ROWS = 20;
export const MAX_AMPS = 6000;

const wireRow = {
  size: choice('Wire size', SIZES, { help: 'The hot wires', rejects: notBuildingWire('material') }),
  material: choice('Wire metal', METALS, { default: 'cu', help: 'Al includes copper-clad' }),
  count: count('Wires per phase', { default: 1, help: 'Count one phase only' }),
};

export const wireRows = (label: string, options: Partial<RowsOptions>) =>
  rows(label, wireRow, { noun: 'run', max: MAX_GROUNDING_ROWS, ...options });

export const describeSupply = (supply: readonly WireRow[]) =>
  supply.map((row) => shortWireName(row.size, row.material, row.count)).join(' + ');

export function checkParallel<Name extends string>(
  name: Name,
  supply: readonly WireRow[],
  nec: Nec,
  work: Worksheet<`${NoInfer<Name>}.${number}.size`>,
) {
  const index = supply.findIndex((row) => tooSmallToParallel(row.size, row.count));
  if (index >= 0) work.refuse(`${name}.${index}.size`, parallelMinimum(nec));
}

/** Writes up the supply whose look-up sets the answer. */
export function writePhaseArea(supply: readonly WireRow[], nec: Nec, work: Worksheet) {
  const label = `Area of one phase: ${describeSupply(supply)}`;
  work.step(label, phaseArea(supply), 'cmil', nec.tables.conductorProperties.citation);
  if (mixesMetals(supply))
    work.warn(
      'mixed-materials',
      'The supply mixes copper and aluminum. The code is silent on that, so the stricter copper column was used.',
    );
}

export function noteAluminum(metals: readonly Metal[], nec: Nec, work: Worksheet) {
  if (metals.includes('al'))
    work.inform(
      'aluminum-limits',
      'Keep bare aluminum off masonry and earth, and do not end it outdoors within 18 in of the earth.',
      nec.cite.aluminumLimits,
    );
}
