import type { Answer, Inputs } from '@/types/outcome';
import { certain } from '@/utils/arithmetic';
import type { Nec } from '@/utils/code/editions';
import { egcTableSize } from '@/utils/code/grounding';
import { listedSize, type Metal } from '@/utils/code/wire';
import { choice, onlyWhen } from '@/utils/form/fields';
import { show } from '@/utils/format/quantity';
import { shortWireName, sizeName, wireName } from '@/utils/format/wire';
import { joined } from '@/utils/format/words';
import { defineTool } from '../define';
import { METALS } from '../wireFields';
import type { Worksheet } from '../worksheet';
import {
  circuitOptionFields,
  deviceField,
  FIXED_WIRING,
  hotWireFields,
  racewaysField,
} from './circuitFields';
import { sizeEquipmentGround } from './equipmentGround';
import { unlistedSizeNotes } from './groundNotes';
import { writeUpGround } from './groundWriteUp';
import { checkParallel, noteAluminum, wireRows } from './supply';
import { sizeSupplyJumper } from './supplyJumper';

const KINDS = [
  {
    value: 'main',
    label: 'Main bonding jumper',
    help: 'Neutral to case at the service',
    section: 'mainJumper',
    method: 'supply',
  },
  {
    value: 'system',
    label: 'System bonding jumper',
    help: 'Neutral to case at a transformer',
    section: 'systemJumper',
    method: 'supply',
  },
  {
    value: 'supply-side',
    label: 'Supply-side jumper',
    help: 'Ahead of the first breaker',
    section: 'supplySideJumper',
    method: 'per-raceway',
  },
  {
    value: 'grounded-conductor',
    label: 'Smallest service neutral',
    help: 'The least that a service may bring in',
    section: 'serviceNeutral',
    method: 'per-raceway',
  },
  {
    value: 'water-pipe',
    label: 'Water piping',
    help: 'The building’s metal water pipes',
    section: 'waterPipeBond',
    method: 'gec-table',
  },
  {
    value: 'steel',
    label: 'Structural steel',
    help: 'Exposed building frame',
    section: 'steelBond',
    method: 'gec-table',
  },
  {
    value: 'water-occupancy',
    label: 'One tenant’s isolated water piping',
    help: 'Enter that feeder’s breaker',
    section: 'waterOccupancyBond',
    method: 'device',
  },
  {
    value: 'other-piping',
    label: 'Gas or other piping',
    help: 'Enter the breaker likely to energize it',
    section: 'otherPipingBond',
    method: 'device',
  },
  {
    value: 'load-side',
    label: 'Equipment bonding jumper',
    help: 'After a breaker',
    section: 'loadSideJumper',
    method: 'circuit',
  },
] as const;

type Kind = (typeof KINDS)[number];

const sizedBy =
  (...methods: Kind['method'][]) =>
  ({ kind }: Inputs) =>
    KINDS.some(({ value, method }) => value === kind && methods.includes(method));

function fromDevice(
  deviceAmps: number,
  metal: Metal,
  reference: string,
  nec: Nec,
  work: Worksheet,
): Answer {
  const table = egcTableSize(nec, deviceAmps, metal);
  const size = listedSize(table.value);
  work.line(`Table size for ${show(deviceAmps, 'amps')}`, shortWireName(table.value, metal), table);
  unlistedSizeNotes(table.value, nec).forEach(work.note);
  return {
    values: { size, rule: 'device' },
    answer: wireName(size, metal),
    why: `By ${reference}, ${table.citation} sets the size from the device.`,
    reference,
  };
}

function noteKind(kind: Kind['value'], nec: Nec, work: Worksheet) {
  if (kind === 'main')
    work.inform(
      'factory-jumper',
      'A listed panel’s own bonding screw or strap is enough.',
      nec.cite.mainJumper,
    );
  if (kind === 'grounded-conductor')
    work.warn(
      'neutral-load',
      'This is only a floor. The neutral must also carry its calculated load, and match the phases on a corner-grounded delta.',
      nec.cite.neutralLoad,
    );
  if (kind === 'other-piping')
    work.warn(
      'csst-bond',
      'Corrugated stainless gas tubing (CSST) generally needs 6 AWG copper or more. See the fuel gas code and its maker’s instructions.',
    );
}

export const bondingJumper = defineTool({
  moreHint: 'conduits, circuit details',
  fields: {
    kind: choice('Jumper', KINDS, { default: 'main', wide: true, help: 'What it ties together' }),
    supply: wireRows('Supply wires', {
      min: 1,
      help: 'Service or transformer secondary',
      when: sizedBy('supply', 'per-raceway', 'gec-table'),
    }),
    deviceAmps: {
      ...deviceField,
      when: (job: Inputs) =>
        sizedBy('device')(job) ||
        (sizedBy('circuit')(job) && job.circuit !== 'motor-instantaneous'),
    },
    jumperMaterial: choice('Jumper metal', METALS, { default: 'cu', help: 'The wire being sized' }),
    ...onlyWhen(sizedBy('circuit'), { ...hotWireFields, ...circuitOptionFields(FIXED_WIRING) }),
    raceways: {
      ...racewaysField,
      label: 'Conduits, each with its own jumper',
      help: 'Auto is one in all, or one for each set after a breaker',
      wide: true,
      when: sizedBy('per-raceway', 'circuit'),
    },
  },

  compute({ kind, supply, jumperMaterial: metal, ...circuit }, nec, work) {
    const { method, section } = certain(KINDS.find(({ value }) => value === kind));
    const reference = nec.cite[section];
    noteKind(kind, nec, work);
    noteAluminum([metal], nec, work);

    if (method === 'device')
      return fromDevice(certain(circuit.deviceAmps), metal, reference, nec, work);
    if (method === 'circuit') {
      const ground = sizeEquipmentGround(
        circuit,
        metal,
        nec,
        work.refuse,
        nec.rules.loadSideJumperUpsizes,
      );
      return {
        values: { size: ground.size, rule: 'device' },
        ...writeUpGround(ground, nec, work),
        reference,
      };
    }

    checkParallel('supply', supply, nec, work);
    const isNeutral = kind === 'grounded-conductor';
    const table = method === 'gec-table' ? 'gec' : 'bondingJumper';
    const { why, ...values } = sizeSupplyJumper(
      supply,
      circuit.raceways ?? 1,
      { metal, table, isNeutral, citation: reference },
      nec,
      work,
    );
    const { size, count, singleSize } = values;
    return {
      values,
      answer: wireName(size, metal),
      detail: joined([
        count > 1 && `in each of ${count} raceways`,
        count > 1 && !isNeutral && `or one ${sizeName(singleSize)} jumper for them all`,
      ]),
      why,
      reference,
    };
  },
});
