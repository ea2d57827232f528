import type { Nec } from '@/utils/code/editions';
import {
  type Electrode,
  LARGEST_GEC,
  limited,
  lookUpSupply,
  type WireRow,
} from '@/utils/code/grounding';
import { isSmaller, type Metal } from '@/utils/code/wire';
import { onlyWhen } from '@/utils/form/fields';
import { shortWireName, sizeName, wireName } from '@/utils/format/wire';
import { listOf } from '@/utils/format/words';
import { defineTool } from '../define';
import type { Worksheet } from '../worksheet';
import {
  electrodeField,
  ELECTRODES,
  gecMaterialField,
  limitCitation,
  noteRuns,
  ringSizeField,
  sourceField,
} from './electrodes';
import { checkParallel, describeSupply, wireRows, writePhaseArea } from './supply';

type Job = { enclosures: WireRow[]; supply: WireRow[]; metal: Metal; electrode: Electrode };

function commonForTransformers({ metal }: Job, nec: Nec, work: Worksheet) {
  const size = LARGEST_GEC[metal];
  work.line(
    'Common GEC for several transformers',
    shortWireName(size, metal),
    nec.cite.derivedCommonGec,
  );
  const why = `${nec.cite.derivedCommonGec} fixes the size, whatever the transformers are.`;
  return { areaCmil: null, tableSize: size, size, alternateSize: null, why };
}

function commonForDisconnects(
  { enclosures, supply, metal, electrode }: Job,
  nec: Nec,
  work: Worksheet,
) {
  const sizeFor = (wires: WireRow[]) => lookUpSupply(nec, 'gec', wires).sizes[metal];
  const riserSize = supply.length > 0 ? sizeFor(supply) : undefined;
  const byRiser =
    riserSize !== undefined &&
    !(nec.rules.commonGecCoversEnclosures && isSmaller(riserSize, sizeFor(enclosures)));
  const wires = byRiser ? supply : enclosures;

  writePhaseArea(wires, nec, work);
  const { areaCmil, sizes, source } = lookUpSupply(nec, 'gec', wires);
  const tableSize = sizes[metal];
  work.line('Table size for the common GEC', shortWireName(tableSize, metal), source);
  const size = limited(tableSize, electrode, metal);
  const cap = size === tableSize ? undefined : limitCitation(electrode.type, nec);
  if (cap) work.line('The electrode needs no more than', shortWireName(size, metal), cap);

  const riserLimited = riserSize && limited(riserSize, electrode, metal);
  const alternateSize = riserLimited && isSmaller(riserLimited, size) ? riserLimited : null;
  if (alternateSize)
    work.inform(
      'common-disputed',
      `Ask your inspector: some size the common GEC from the riser, which gives ${sizeName(alternateSize)}.`,
      nec.cite.commonGec,
    );
  const why = cap
    ? `The electrode’s limit in ${cap} sets the size.`
    : `${source.citation} sets the size, from ${byRiser ? 'the shared riser' : 'all the enclosures together'}.`;
  return { areaCmil, tableSize, size, alternateSize, why };
}

function sizeTaps({ enclosures, metal, electrode }: Job, nec: Nec, work: Worksheet) {
  const taps = enclosures.map((wires, index) => {
    const { sizes, source } = lookUpSupply(nec, 'gec', [wires]);
    const size = sizes[metal];
    work.line(`Tap ${index + 1}: ${describeSupply([wires])}`, shortWireName(size, metal), source);
    const capped = limited(size, electrode, metal);
    return { size, alternateSize: capped === size ? null : capped };
  });
  const cap = taps.find((tap) => tap.alternateSize)?.alternateSize;
  if (cap)
    work.inform(
      'tap-limit-disputed',
      `Ask your inspector: some allow the electrode’s limit, ${sizeName(cap)}, on the taps too.`,
      limitCitation(electrode.type, nec),
    );
  return taps;
}

export const gecTaps = defineTool({
  moreHint: 'transformers, shared riser, electrode',
  fields: {
    enclosures: wireRows('Wires to each enclosure', {
      noun: 'enclosure',
      min: 2,
      help: 'One row for each disconnect or transformer',
    }),
    gecMaterial: gecMaterialField,
    source: sourceField,
    ...onlyWhen(({ source }) => source !== 'derived', {
      supply: wireRows('Shared riser', {
        more: true,
        help: 'Wires that feed all the enclosures, if any',
      }),
      electrode: { ...electrodeField, more: true },
      ringSize: { ...ringSizeField('electrode'), more: true },
    }),
  },

  compute(
    { enclosures, supply, gecMaterial: metal, source, electrode: type, ringSize },
    nec,
    work,
  ) {
    if (source === 'building' && !nec.rules.commonGecOnFeeders)
      work.refuse(
        'source',
        'This edition allows a common GEC at a service, not at a separate building',
      );
    checkParallel('enclosures', enclosures, nec, work);
    checkParallel('supply', supply, nec, work);

    const job = { enclosures, supply, metal, electrode: { type, ringSize } };
    const isDerived = source === 'derived';
    const { why, ...common } = (isDerived ? commonForTransformers : commonForDisconnects)(
      job,
      nec,
      work,
    );
    const taps = sizeTaps(job, nec, work);

    const cutBy = common.size === common.tableSize ? undefined : limitCitation(type, nec);
    const tapWires = taps.map(({ size }) => ({ size, material: metal }));
    noteRuns(
      [
        { size: common.size, material: metal, touches: [type], cutBy },
        ...tapWires.map((tap) => ({ ...tap, touches: [] })),
      ],
      nec,
      work,
    );
    const reference = isDerived ? nec.cite.derivedCommonGec : nec.cite.commonGec;
    work.inform(
      'tap-connections',
      'Weld the taps or use listed connectors. Never cut the common GEC.',
      reference,
    );

    const enclosure = isDerived ? 'Transformer' : 'Disconnect';
    const tapLines = taps.map(
      (tap, i) => `${enclosure} ${i + 1} taps it with ${wireName(tap.size, metal)}.`,
    );
    return {
      values: { ...common, taps },
      answer: wireName(common.size, metal),
      detail: `with taps of ${listOf(taps.map((tap) => sizeName(tap.size)))}`,
      why,
      reference,
      figure: {
        kind: 'taps',
        enclosure,
        taps: tapWires,
        common: { size: common.size, material: metal },
        electrode: { type, name: ELECTRODES[type].name },
        description: [
          `A common GEC of ${wireName(common.size, metal)} runs to the electrode.`,
          ...tapLines,
        ].join(' '),
      },
    };
  },
});
