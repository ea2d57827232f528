import { certain } from '@/utils/arithmetic';
import { allowanceFor, MISPRINT, wiresThatFit } from '@/utils/code/boxes';
import boxes from '@/utils/code/tables/boxes.json';
import { choice } from '@/utils/form/fields';
import { show } from '@/utils/format/quantity';
import { sizeName } from '@/utils/format/wire';
import { plural } from '@/utils/format/words';
import { defineTool } from '../define';
import { SIZES } from '../wireFields';
import { noteRing, ringField, tooLargeForBox } from './boxFields';

const BOXES = boxes.rows.map(({ id, name, volumeIn3 }) => ({
  value: id,
  label: name,
  help: show(volumeIn3, 'in3'),
}));

export const boxCapacity = defineTool({
  fields: {
    box: choice('Box', BOXES, { wide: true, help: 'Plastic boxes go by their own marking' }),
    size: choice('Wire size', SIZES, { default: '12', rejects: tooLargeForBox }),
    ringVolumeIn3: ringField,
  },

  compute({ box: id, size, ringVolumeIn3 }, nec, work) {
    const { rows, citation } = nec.tables.boxes;
    const box = certain(rows.find((row) => row.id === id));
    work.step(box.name, box.volumeIn3, 'in3', citation);
    if (ringVolumeIn3 > 0) work.step('Ring or cover', ringVolumeIn3, 'in3', nec.cite.boxVolume);
    const volumeIn3 = box.volumeIn3 + ringVolumeIn3;
    const each = allowanceFor(nec, size).volumeIn3;
    work.step(`One ${sizeName(size)} wire`, each, 'in3', nec.tables.boxFillAllowance.citation);
    const maxConductors = wiresThatFit(nec, volumeIn3, size);

    work.inform(
      'conductors-only',
      'This count is for wires alone. Devices, clamps and grounds use it up: check with Box fill.',
      nec.cite.boxFill,
    );
    noteRing(ringVolumeIn3, nec, work);
    if (id === MISPRINT.box && size === MISPRINT.size && ringVolumeIn3 === 0)
      work.inform('table-misprint', MISPRINT.text, citation);
    return {
      values: { volumeIn3, maxConductors },
      answer: plural(maxConductors, 'wire'),
      detail: `${sizeName(size)}, in ${work.show(volumeIn3, 'in3')}`,
      why: `${work.show(volumeIn3, 'in3')} ÷ ${work.show(each, 'in3')}, rounded down.`,
      reference: citation,
    };
  },
});
