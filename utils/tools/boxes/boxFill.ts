import { atMost, sumBy } from '@/utils/arithmetic';
import { allowanceFor } from '@/utils/code/boxes';
import type { Nec } from '@/utils/code/editions';
import { largestOf, type WireSize } from '@/utils/code/wire';
import { sizeName } from '@/utils/format/wire';
import { defineTool } from '../define';
import type { Worksheet } from '../worksheet';
import { noteRing } from './boxFields';
import { type BoxContents, FILL_TIPS, fillFields } from './fillFields';

const HOUSE_BOXES = ['round', 'square', 'device'];

const isSize = (size: string) => size !== 'none' && size !== 'auto';
const sizesOf = (rows: { size: WireSize }[]) => rows.map(({ size }) => size);

/** The sizes of the ordinary grounds: each cable's, and the loose one. */
function groundSizes({ wires, cables, groundSize }: BoxContents, nec: Nec, work: Worksheet) {
  const sizes = cables.map((cable) =>
    cable.groundSize === 'auto' ? allowanceFor(nec, cable.size).nmGroundSize : cable.groundSize,
  );
  if (cables.some((cable) => cable.size === '6' && cable.groundSize === 'auto'))
    work.warn(
      'cable-ground-assumed',
      'The 6 AWG cable was given NM’s 10 AWG ground. MC cable has an 8 AWG ground: choose that if it is MC.',
      nec.cite.boxGrounds,
    );
  if (groundSize !== 'auto' || wires.length === 0) return [...sizes, groundSize].filter(isSize);

  const assumed = largestOf(sizesOf(wires));
  work.inform(
    'ground-assumed',
    `A ${sizeName(assumed)} ground was counted. Choose None if the box has no ground wire.`,
    nec.cite.boxGrounds,
  );
  return [...sizes, assumed].filter(isSize);
}

function volumes(contents: BoxContents, nec: Nec, work: Worksheet<'wires' | 'cables'>) {
  const { wires, cables, devices, clamps, supportFittings, isolatedGroundSize } = contents;
  const circuitWires = [
    ...wires,
    ...cables.map(({ size, count, conductors }) => ({ size, count: count * conductors })),
  ];
  if (circuitWires.length === 0)
    work.refuse(contents.useCables ? 'cables' : 'wires', 'Enter at least 1 wire or cable');

  function allow(what: string, times: number, size: WireSize | undefined, citation: string) {
    if (times === 0 || size === undefined) return 0;
    const each = allowanceFor(nec, size).volumeIn3;
    const label = `${what}, ${sizeName(size)}: ${times} × ${work.show(each, 'in3')}`;
    return work.step(label, times * each, 'in3', citation);
  }

  const { cite } = nec;
  const circuitSizes = sizesOf(circuitWires);
  const grounds = groundSizes(contents, nec, work);
  const isolated = [isolatedGroundSize].filter(isSize);
  const largest = largestOf([...circuitSizes, ...grounds, ...isolated]);
  const stray = sizesOf(devices).find((size) => isSize(size) && !circuitSizes.includes(size));
  if (stray)
    work.warn(
      'device-size-mismatch',
      `A device is set to ${sizeName(stray)}, but no wire of that size is listed.`,
      cite.boxDevices,
    );
  const largestWire = largestOf(circuitSizes);

  return {
    conductorsIn3: sumBy(circuitWires, ({ size, count }) =>
      allow('Wires', count, size, cite.boxConductors),
    ),
    devicesIn3: sumBy(devices, ({ size, count, gangs }) =>
      allow('Devices', 2 * count * gangs, isSize(size) ? size : largestWire, cite.boxDevices),
    ),
    groundsIn3:
      allow('All grounds', 1, grounds[0] && largestOf(grounds), cite.boxGrounds) +
      allow('Isolated ground', 1, isolated[0], cite.boxGrounds),
    clampsIn3: allow('Clamps', Number(clamps), largest, cite.boxClamps),
    supportsIn3: allow('Support fittings', supportFittings, largest, cite.boxSupports),
  };
}

export const boxFill = defineTool({
  moreHint: 'fittings, isolated ground, ring',
  tips: FILL_TIPS,
  fields: fillFields,

  compute(contents, nec, work) {
    const { devices, ringVolumeIn3 } = contents;
    const parts = volumes(contents, nec, work);
    const requiredIn3 = sumBy(Object.values(parts), Number);
    work.step('Volume needed', requiredIn3, 'in3', nec.cite.boxFill);

    const gangs = sumBy(devices, (device) => device.count * device.gangs);
    const fitting = nec.tables.boxes.rows
      .map((box) => {
        const hasRing = box.kind === 'square' && ringVolumeIn3 > 0;
        const name = hasRing ? `${box.name} with the ring` : box.name;
        return { ...box, name, roomIn3: box.volumeIn3 + (hasRing ? ringVolumeIn3 : 0) };
      })
      .filter((box) => atMost(requiredIn3, box.roomIn3) && gangs <= box.deviceGangs)
      .sort((a, b) => a.roomIn3 - b.roomIn3);
    const smallest = fitting.find(({ kind }) => HOUSE_BOXES.includes(kind));

    noteRing(ringVolumeIn3, nec, work);
    if (!smallest)
      work.warn(
        'no-standard-box',
        'No standard box holds this. Gang boxes, extend one, or use a box marked with enough volume.',
        nec.cite.boxVolume,
      );
    return {
      values: {
        ...parts,
        requiredIn3,
        boxes: fitting.map(({ id }) => id),
        smallestBox: smallest?.id ?? null,
      },
      answer: work.show(requiredIn3, 'in3'),
      why: `The least box volume. ${smallest ? `Smallest standard box: ${smallest.name}.` : 'No standard box holds it.'}`,
      reference: nec.cite.boxFill,
      listing: smallest && {
        title: `Boxes that fit, ${nec.tables.boxes.citation}`,
        lines: fitting.map((box) => ({ label: box.name, value: work.show(box.roomIn3, 'in3') })),
      },
    };
  },
});
