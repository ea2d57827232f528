import type { Option } from '@/types/field';
import type { Nec } from '@/utils/code/editions';
import { isSmaller } from '@/utils/code/wire';
import { quantity } from '@/utils/form/fields';
import { SIZES } from '../wireFields';
import type { Worksheet } from '../worksheet';

export const AUTO: Option<string> = { value: 'auto', label: 'Auto', group: '' };
export const NONE: Option<string> = { value: 'none', label: 'None', group: '' };

export const tooLargeForBox = (size: string) =>
  SIZES.some(({ value }) => value === size) && isSmaller('6', size)
    ? 'Size this box by 314.28'
    : undefined;

export const ringField = quantity('Ring or cover volume', 'in3', {
  default: 0,
  min: 0,
  max: 100,
  help: 'As marked on it',
});

export function noteRing(ringVolumeIn3: number, nec: Nec, work: Worksheet) {
  if (ringVolumeIn3 > 0)
    work.inform(
      'ring-marked',
      'A ring counts only if it is marked with its volume and fits the box.',
      nec.cite.boxVolume,
    );
}
