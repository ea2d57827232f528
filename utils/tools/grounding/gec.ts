import type { Inputs } from '@/types/outcome';
import { maxBy } from '@/utils/arithmetic';
import { smallestCarrying } from '@/utils/code/ampacity';
import type { Nec } from '@/utils/code/editions';
import { lastGecRow, limited, lookUpSupply, type WireRow } from '@/utils/code/grounding';
import { areaOf, type WireSize } from '@/utils/code/wire';
import { choice, earlierRow, quantity, rows, toggle } from '@/utils/form/fields';
import { isBlank } from '@/utils/form/resolve';
import { show } from '@/utils/format/quantity';
import { METAL_NAMES, shortWireName, wireName } from '@/utils/format/wire';
import { joined, plural } from '@/utils/format/words';
import { defineTool } from '../define';
import { METALS } from '../wireFields';
import type { Worksheet } from '../worksheet';
import { sizeConductors } from './electrodeChain';
import {
  ELECTRODE_OPTIONS,
  electrodeName,
  ELECTRODES,
  gecMaterialField,
  limitCitation,
  ringSizeField,
  sourceField,
} from './electrodes';
import {
  drawElectrodes,
  listConductors,
  noteConductors,
  noteElectrodeSystem,
  writeConductors,
} from './gecWriteUp';
import {
  checkParallel,
  describeSupply,
  MAX_AMPS,
  MAX_GROUNDING_ROWS,
  wireRows,
  writePhaseArea,
} from './supply';

const SOURCE_SECTIONS = {
  service: 'serviceGec',
  derived: 'derivedGec',
  building: 'buildingGec',
} as const;

/** A further rod is nearly always jumpered from the last one. */
function newElectrode(type: string, electrodes: Inputs[]) {
  const lastRod = electrodes.findLastIndex((electrode) => electrode.type === 'rod');
  return type === 'rod' && lastRod >= 0 ? { type, from: lastRod } : { type };
}

const electrodesField = rows(
  'Electrodes',
  {
    type: choice('Electrode', ELECTRODE_OPTIONS, { help: 'The metal in the earth' }),
    ringSize: ringSizeField('type'),
    from: earlierRow('Run from', { blankLabel: 'The panel', help: 'Or an earlier electrode' }),
    material: choice('Wire metal', METALS, {
      optional: true,
      blankLabel: 'Same as GEC',
      help: 'For this run only',
    }),
    ferrousRaceway: toggle('In steel conduit', { help: 'It must be bonded at both ends' }),
  },
  {
    noun: 'electrode',
    max: MAX_GROUNDING_ROWS,
    help: 'Add all that are present',
    quickAdd: ELECTRODE_OPTIONS.map(({ value }) => ({
      label: value === 'other' ? 'Other' : ELECTRODES[value].name,
      row: (electrodes) => newElectrode(value, electrodes),
    })),
    nameOf: electrodeName,
    summaryOf: ({ from, material, ferrousRaceway }, earlierNames) =>
      joined([
        typeof from === 'number' ? `Jumper from ${earlierNames[from]}` : 'Run from the panel',
        (material === 'cu' || material === 'al') && METAL_NAMES[material],
        ferrousRaceway === true && 'in steel conduit',
      ]),
  },
);

function fromWires(supply: WireRow[], nec: Nec, work: Worksheet) {
  writePhaseArea(supply, nec, work);
  const caption = supply.length > 1 ? plural(supply.length, 'supply run') : describeSupply(supply);
  return { ...lookUpSupply(nec, 'gec', supply), caption };
}

function fromLoad(loadAmps: number, nec: Nec, work: Worksheet) {
  const load = show(loadAmps, 'amps');
  const size = smallestCarrying(nec, 'cu', loadAmps);
  const assumed = size ? wireName(size, 'cu') : 'copper larger than any single wire';
  work.line(
    `Wire assumed for ${load} at 75 °C`,
    size ? shortWireName(size, 'cu') : 'Over 2000 kcmil',
    nec.cite.gecAssumedWire,
  );
  work.inform(
    'assumed-conductor',
    `Sized as if the service were ${assumed}. Enter the real wires if there are any.`,
    nec.cite.gecAssumedWire,
  );
  const found = size
    ? fromWires([{ size, material: 'cu', count: 1 }], nec, work)
    : { ...lastGecRow(nec), areaCmil: null };
  return { ...found, caption: `${load} load` };
}

function protectionFor(size: WireSize) {
  if (size === '8') return 'always';
  return size === '6' ? 'unless-fastened' : 'if-exposed';
}

export const gec = defineTool({
  moreHint: 'transformer, second building',
  fields: {
    supply: wireRows('Supply wires', {
      starters: 1,
      help: 'Service, transformer secondary or feeder',
    }),
    gecMaterial: gecMaterialField,
    electrodes: electrodesField,
    source: sourceField,
    loadAmps: quantity('Calculated load', 'amps', {
      optional: true,
      more: true,
      max: MAX_AMPS,
      help: 'Only if there are no service-entrance wires',
      when: ({ source, supply }) => source === 'service' && isBlank(supply),
    }),
  },

  compute({ supply, gecMaterial, electrodes, source, loadAmps }, nec, work) {
    checkParallel('supply', supply, nec, work);
    if (supply.length === 0 && loadAmps === undefined)
      work.refuse('supply', 'Choose the wire size');
    const found =
      loadAmps === undefined ? fromWires(supply, nec, work) : fromLoad(loadAmps, nec, work);
    const tableSize = found.sizes[gecMaterial];
    const citation = joined([
      found.source.citation,
      source !== 'service' && nec.cite[SOURCE_SECTIONS[source]],
    ]);
    work.line('Table size', shortWireName(tableSize, gecMaterial), { ...found.source, citation });

    const rodSize = limited(found.sizes.cu, { type: 'rod' }, 'cu');
    const concreteSize = limited(found.sizes.cu, { type: 'concrete' }, 'cu');
    const conductors = sizeConductors(
      electrodes.length > 0 ? electrodes : [{ type: 'other' }],
      found.sizes,
      gecMaterial,
    );
    const isPlainLookup = conductors.length === 1 && conductors[0]?.type === 'other';
    writeConductors(conductors, nec, work);
    if (isPlainLookup) {
      work.line('To a rod alone', shortWireName(rodSize, 'cu'), nec.cite.rodLimit);
      work.line(
        'To a concrete-encased electrode alone',
        shortWireName(concreteSize, 'cu'),
        nec.cite.concreteLimit,
      );
    }
    noteConductors(conductors, nec, work);
    noteElectrodeSystem(conductors, source, nec, work);

    const main = maxBy(
      conductors.filter(({ from }) => from === undefined),
      ({ size }) => areaOf(size),
    );
    return {
      values: {
        areaCmil: found.areaCmil,
        tableSize,
        rodSize,
        concreteSize,
        size: main.size,
        conductors: conductors.map(({ size, material, alternateSize, from, ferrousRaceway }) => ({
          size,
          material,
          alternateSize,
          role: from === undefined ? 'gec' : 'jumper',
          protection: protectionFor(size),
          racewayJumperSize: ferrousRaceway ? size : null,
        })),
      },
      answer: wireName(main.size, main.material),
      detail: isPlainLookup
        ? `${shortWireName(rodSize, 'cu')} to a rod alone; ${shortWireName(concreteSize, 'cu')} to a Ufer alone`
        : listConductors(conductors),
      why: main.isCapped
        ? `The electrode’s limit in ${limitCitation(main.type, nec)} sets the size.`
        : `${found.source.citation} sets the size, from the area of one phase.`,
      reference: found.source.citation,
      figure: drawElectrodes(conductors, source, found.caption),
      handoff: supply.length > 0 ? jumperHandoff(supply, source) : undefined,
    };
  },
});

function jumperHandoff(supply: WireRow[], source: keyof typeof SOURCE_SECTIONS) {
  // A separate building keeps neutral and ground apart, so it has no such jumper.
  if (source === 'building') return undefined;
  const kind = source === 'derived' ? 'system' : 'main';
  return {
    label: `Size the ${kind} bonding jumper`,
    toolId: 'bonding-jumper',
    inputs: { kind, supply },
  };
}
