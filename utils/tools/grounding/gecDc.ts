import { certain } from '@/utils/arithmetic';
import { electrodeCap, LARGEST_GEC, limited } from '@/utils/code/grounding';
import { areaOf, roundUp, tooSmallToParallel } from '@/utils/code/wire';
import { choice, count, labelled } from '@/utils/form/fields';
import { shortWireName, sizeName, wireName } from '@/utils/format/wire';
import { defineTool } from '../define';
import { METALS, notBuildingWire, parallelMinimum, SIZES } from '../wireFields';
import { electrodeField, gecMaterialField, noteRuns, ringSizeField } from './electrodes';

const SMALLEST_GEC = { cu: '8', al: '6' };

export const gecDc = defineTool({
  moreHint: 'metals, parallel wires, balancer set',
  fields: {
    size: choice('Largest dc wire', SIZES, {
      help: 'That the system supplies',
      rejects: notBuildingWire('material'),
      when: ({ system }) => system !== 'balancer',
    }),
    neutralSize: choice('Neutral wire', SIZES, {
      help: 'Of the balancer set',
      rejects: notBuildingWire('material'),
      when: ({ system }) => system === 'balancer',
    }),
    electrode: electrodeField,
    ringSize: ringSizeField('electrode'),
    material: choice('Wire metal', METALS, { default: 'cu', more: true, help: 'Of the dc wire' }),
    count: count('Wires per pole', { default: 1, more: true, help: 'Count one pole only' }),
    gecMaterial: { ...gecMaterialField, more: true },
    system: choice('System', labelled({ other: 'Any other', balancer: '3-wire balancer set' }), {
      default: 'other',
      more: true,
      help: 'A balancer set is sized from its neutral',
    }),
  },

  compute(input, nec, work) {
    const { count, material, gecMaterial: metal } = input;
    const sizeField = input.system === 'balancer' ? 'neutralSize' : 'size';
    const wire = certain(input[sizeField]);
    if (tooSmallToParallel(wire, count)) work.refuse(sizeField, parallelMinimum(nec));

    const label = `Area of ${shortWireName(wire, material, count)}`;
    let area = work.step(
      label,
      areaOf(wire) * count,
      'cmil',
      nec.tables.conductorProperties.citation,
    );
    let why = `${nec.cite.dcGec} asks for as much area as the dc wire has.`;
    if (area < areaOf(SMALLEST_GEC[metal])) {
      area = work.step(
        `Raised to ${sizeName(SMALLEST_GEC[metal])}`,
        areaOf(SMALLEST_GEC[metal]),
        'cmil',
        nec.cite.dcGec,
      );
      why = `${nec.cite.dcGec} allows nothing smaller.`;
    }
    if (nec.rules.dcGecHasMaximum && area > areaOf(LARGEST_GEC[metal])) {
      area = work.step(
        `Cut to ${sizeName(LARGEST_GEC[metal])}`,
        areaOf(LARGEST_GEC[metal]),
        'cmil',
        nec.cite.dcGec,
      );
      why = `${nec.cite.dcGec} asks for nothing larger.`;
      work.inform(
        'dc-maximum',
        'This edition asks for no more than 3/0 copper or 250 kcmil aluminum.',
        nec.cite.dcGec,
      );
    }

    const fullSize = roundUp(area) ?? null;
    const fullName = fullSize ? shortWireName(fullSize, metal) : 'Over 2000 kcmil';
    work.line(
      'Full size, and the dc bonding jumper',
      fullName,
      `${nec.cite.dcGec}, ${nec.cite.dcJumper}`,
    );

    const electrode = { type: input.electrode, ringSize: input.ringSize };
    const size =
      (fullSize ? limited(fullSize, electrode, metal) : electrodeCap(electrode, metal)) ??
      work.refuse('count', 'No single wire is as large as these together');
    const cutBy = size === fullSize ? undefined : nec.cite.dcElectrodeLimit;
    if (cutBy) work.line('The electrode needs no more than', shortWireName(size, metal), cutBy);
    noteRuns([{ size, material: metal, touches: [electrode.type], cutBy }], nec, work);

    return {
      values: { size, fullSize },
      answer: wireName(size, metal),
      why: cutBy ? `The electrode’s limit in ${cutBy} sets the size.` : why,
      reference: nec.cite.dcGec,
    };
  },
});
