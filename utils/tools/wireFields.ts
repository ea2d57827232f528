import type { Option } from '@/types/field';
import type { Inputs } from '@/types/outcome';
import type { Nec } from '@/utils/code/editions';
import { ALL_SIZES, isKcmil, isSmaller, type WireSize } from '@/utils/code/wire';
import { choice, count, labelled, named } from '@/utils/form/fields';
import { METAL_SYMBOLS, sizeName } from '@/utils/format/wire';

export const METALS = labelled(METAL_SYMBOLS);

export const sizeOptions = (sizes: readonly WireSize[]): Option<WireSize>[] =>
  sizes.map((size) => ({
    value: size,
    label: sizeName(size),
    short: size,
    group: isKcmil(size) ? 'kcmil' : 'AWG',
  }));

export const SIZES = sizeOptions(ALL_SIZES);

export const ratingOptions = <const T extends number>(ratings: readonly T[]) =>
  named(ratings, (rating) => `${rating} °C`);

/** Rejects what is not building wire in the metal that the named field holds. */
export const notBuildingWire = (metalField: string) => (size: WireSize, siblings: Inputs) => {
  if (siblings[metalField] === 'al')
    return isSmaller(size, '12') ? 'Aluminum wire starts at 12 AWG' : undefined;
  return isSmaller(size, '14') ? 'Building wire starts at 14 AWG' : undefined;
};

export const parallelMinimum = (nec: Nec) =>
  `Wires in parallel must be 1/0 or larger (${nec.cite.parallel})`;

export const materialField = choice('Wire metal', METALS, {
  default: 'cu',
  help: 'Al includes copper-clad',
});

export const setsField = count('Wires per phase', {
  default: 1,
  max: 20,
  more: true,
  help: 'Parallel sets',
});
