import { atMost, certain, exceeds } from '@/utils/arithmetic';
import { ampacityOf, type Installation } from '@/utils/code/ampacity';
import type { Nec } from '@/utils/code/editions';
import serviceTable from '@/utils/code/tables/dwelling-service.json';
import { BUILDING_SIZES, isSmaller } from '@/utils/code/wire';
import { choice } from '@/utils/form/fields';
import { showShare } from '@/utils/format/quantity';
import { shortWireName, sizeName, wireName } from '@/utils/format/wire';
import { defineTool } from '../define';
import { SYSTEMS } from '../dwelling/system';
import { materialField, ratingOptions } from '../wireFields';
import type { Worksheet } from '../worksheet';
import { CONDITION_TIPS, conditionFields, derate, insulationField } from './conditions';
import { writeAmpacity } from './wireWriteUp';

type Service = { ratingAmps: number; tableSize: string; run: Installation };
type Work = Worksheet<'ratingAmps' | 'insulationC'>;

function byTable({ ratingAmps, tableSize: size, run }: Service, nec: Nec, work: Work) {
  const { citation } = nec.tables.dwellingService;
  if (run.insulationC === 60) work.refuse('insulationC', `${citation} lists no 60 °C wire`);
  work.line(`Table size for ${ratingAmps} A`, shortWireName(size, run.material), citation);
  const { ampacityAmps } = writeAmpacity(size, run, nec, work);
  if (exceeds(1, run.factor) || run.terminationC === 60)
    work.warn(
      'table-ignores-conditions',
      `The table has no way to allow for these conditions. Keep the calculated load within ${work.show(ampacityAmps, 'ampacity')}, and ask your inspector.`,
      citation,
    );
  return { size, requiredAmps: null, ampacityAmps, why: `${citation} gives this size.` };
}

function byShare(share: number, { ratingAmps, tableSize, run }: Service, nec: Nec, work: Work) {
  const rule = `${showShare(share)} of ${ratingAmps} A`;
  const citation = nec.cite.dwellingService;
  const requiredAmps = work.step(`Ampacity needed: ${rule}`, share * ratingAmps, 'amps', citation);
  const size =
    BUILDING_SIZES[run.material].find((each) =>
      atMost(requiredAmps, ampacityOf(nec, each, run).ampacityAmps),
    ) ?? work.refuse('ratingAmps', 'No single wire carries enough under these conditions');
  const { ampacityAmps } = writeAmpacity(size, run, nec, work);
  if (isSmaller(tableSize, size))
    work.warn(
      'larger-than-table',
      `These conditions call for more than the usual ${sizeName(tableSize)}.`,
      citation,
    );
  return { size, requiredAmps, ampacityAmps, why: `The smallest wire that carries ${rule}.` };
}

export const dwellingService = defineTool({
  moreHint: 'terminals, voltage, rooftop',
  tips: CONDITION_TIPS,
  fields: {
    ratingAmps: choice(
      'Service rating',
      serviceTable.rows.map(({ ratingAmps: value }) => ({
        value,
        label: `${value} A`,
        short: `${value}`,
        group: 'Amps',
      })),
      { help: 'The main breaker' },
    ),
    material: materialField,
    insulationC: insulationField,
    ...conditionFields,
    terminationC: choice('Terminals', ratingOptions([60, 75]), { default: 75, more: true }),
    system: choice('Voltage', SYSTEMS, {
      default: '120/240',
      more: true,
      rejects: (system) =>
        system === '120/240' ? undefined : 'This rule is for 120/240 V only. Use Wire size instead',
    }),
  },

  compute(input, nec, work) {
    const { ratingAmps, material } = input;
    const factors = derate(input, nec, work);
    const { rows, citation } = nec.tables.dwellingService;
    const tableSize = certain(rows.find((row) => row.ratingAmps === ratingAmps))[material];
    const service = {
      ratingAmps,
      tableSize,
      run: { ...input, factor: factors.totalFactor, sets: 1 },
    };
    const share = nec.rules.dwellingServiceShare;
    const { why, ...sized } =
      share === null ? byTable(service, nec, work) : byShare(share, service, nec, work);
    work.inform(
      'dwelling-scope',
      'Only for wires that carry one dwelling’s entire load, never for an ordinary subpanel.',
      nec.cite.dwellingService,
    );
    return {
      values: { ...factors, ...sized, tableSize },
      answer: wireName(sized.size, material),
      why,
      reference: citation,
      handoff: {
        label: 'Size the grounding electrode conductor',
        toolId: 'gec',
        inputs: { supply: [{ size: sized.size, material, count: 1 }] },
      },
    };
  },
});
