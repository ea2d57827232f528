import type { Reference } from '@/types/reference';
import { MISPRINT, wiresThatFit } from '@/utils/code/boxes';
import type { Nec } from '@/utils/code/editions';
import { show } from '@/utils/format/quantity';
import { sizeName } from '@/utils/format/wire';
import rings from './rings.json';

export function boxReference(nec: Nec): Reference {
  const { boxes, boxFillAllowance } = nec.tables;
  return {
    notes: ['The counts are for wires alone. Devices, clamps and grounds use them up.'],
    sections: [
      {
        title: 'Metal boxes',
        citation: boxes.citation,
        entries: boxes.rows.map(({ id, name, volumeIn3 }) => ({
          title: `${name}: ${show(volumeIn3, 'in3')}`,
          subtitle: id === MISPRINT.box ? `* ${MISPRINT.text}` : undefined,
          facts: boxFillAllowance.rows.map(({ size }) => [
            `#${size}`,
            `${wiresThatFit(nec, volumeIn3, size)}${id === MISPRINT.box && size === MISPRINT.size ? '*' : ''}`,
          ]),
        })),
      },
      {
        title: 'Volume for one wire',
        citation: boxFillAllowance.citation,
        entries: boxFillAllowance.rows.map(({ size, volumeIn3 }) => ({
          title: `${sizeName(size)}: ${show(volumeIn3, 'in3')}`,
        })),
      },
    ],
  };
}

export const ringReference = (): Reference => ({
  notes: [
    'These are typical makers’ figures. The marking on the ring governs, and an unmarked plaster ring adds nothing.',
  ],
  sections: Object.entries({ plaster: 'Plaster (mud) rings', extension: 'Extension rings' }).map(
    ([kind, title]) => ({
      title,
      entries: rings
        .filter((ring) => ring.kind === kind)
        .map(({ name, volumeIn3 }) => ({
          title: name,
          facts: [['Volume', show(volumeIn3, 'in3')]],
        })),
    }),
  ),
});
