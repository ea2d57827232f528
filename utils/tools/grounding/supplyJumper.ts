import { smallestCarrying, tableAmps } from '@/utils/code/ampacity';
import type { Nec } from '@/utils/code/editions';
import { LARGEST_GEC, lookUpSupply, phaseArea, type WireRow } from '@/utils/code/grounding';
import {
  areaOf,
  isSmaller,
  largerOf,
  type Metal,
  roundUp,
  SMALLEST_PARALLEL,
} from '@/utils/code/wire';
import { formatNumber } from '@/utils/format/quantity';
import { METAL_NAMES, shortWireName, wireName } from '@/utils/format/wire';
import type { Worksheet } from '../worksheet';
import { describeSupply, writePhaseArea } from './supply';

type Sheet = Worksheet<'supply' | 'jumperMaterial' | 'raceways'>;
type Job = { metal: Metal; table: 'gec' | 'bondingJumper'; isNeutral: boolean; citation: string };

/** The same supply in the jumper's metal, wire for wire by 75 °C ampacity. */
function inJumperMetal(supply: WireRow[], { metal, citation }: Job, nec: Nec, work: Sheet) {
  if (supply.every((row) => row.material === metal)) return supply;
  const swapped = supply.map((row) => {
    if (row.material === metal) return row;
    const size =
      smallestCarrying(nec, metal, tableAmps(nec, row.size, row.material, 75)) ??
      work.refuse(
        'jumperMaterial',
        `No ${METAL_NAMES[metal]} wire carries as much as ${wireName(row.size, row.material)}`,
      );
    return { ...row, size, material: metal };
  });
  work.step(
    `Same ampacity in ${METAL_NAMES[metal]}: ${describeSupply(swapped)}`,
    phaseArea(swapped),
    'cmil',
    citation,
  );
  work.inform(
    'equivalent-ampacity',
    `The 12.5% was figured on ${describeSupply(swapped)}, which carries as much in the jumper’s metal.`,
    citation,
  );
  return swapped;
}

function byEighth(supply: WireRow[], job: Job, nec: Nec, work: Sheet) {
  const area = phaseArea(inJumperMetal(supply, job, nec, work));
  const requiredCmil = work.step(
    `12.5% of ${formatNumber(area, 0)}`,
    area / 8,
    'cmil',
    job.citation,
  );
  const rounded =
    roundUp(requiredCmil) ??
    work.refuse('supply', 'The jumper would be larger than any single wire');
  const size = largerOf(rounded, LARGEST_GEC[job.metal]);
  const label = size === rounded ? 'Rounded up' : 'Never less than the table’s last size';
  work.line(label, shortWireName(size, job.metal), nec.tables.conductorProperties.citation);
  return { requiredCmil, size, rule: '12.5-percent' };
}

function sizeFor(supply: WireRow[], job: Job, nec: Nec, work: Sheet) {
  const { metal, citation } = job;
  writePhaseArea(supply, nec, work);
  const { areaCmil, sizes, source } = lookUpSupply(nec, job.table, supply);
  const cell = sizes[metal];
  work.line('Table size', cell ? shortWireName(cell, metal) : '12.5% rule', source);
  const sized = cell
    ? { requiredCmil: areaOf(cell), size: cell, rule: 'table' }
    : byEighth(supply, job, nec, work);
  const why = cell
    ? `The table sets the size, from the area of one phase, by ${citation}.`
    : `Past the table, ${citation} asks for 12.5% of the area of one phase.`;

  const isOneMetal = supply.every((row) => row.material === metal);
  const supplySize =
    job.isNeutral && isOneMetal && areaCmil < sized.requiredCmil && roundUp(areaCmil);
  if (!supplySize) return { ...sized, areaCmil, why };
  work.line('Need not be larger than the hot wires', shortWireName(supplySize, metal), citation);
  const cutWhy = `By ${citation}, the neutral need not be larger than the hot wires.`;
  return { ...sized, areaCmil, requiredCmil: areaCmil, size: supplySize, why: cutWhy };
}

/** A jumper sized from the supply wires: one for all of them, or one in each of `count` raceways. */
export function sizeSupplyJumper(
  supply: WireRow[],
  count: number,
  job: Job,
  nec: Nec,
  work: Sheet,
) {
  const single = sizeFor(supply, job, nec, work);
  if (count === 1) return { ...single, singleSize: single.size, count };

  const [run, ...otherRuns] = supply;
  if (!run || otherRuns.length > 0)
    return work.refuse('raceways', 'Enter the supply as one row to split it among conduits');
  if (run.count % count !== 0)
    work.refuse('raceways', `Must divide the wires per phase (${run.count}) evenly`);
  const share = [{ ...run, count: run.count / count }];
  work.line(`In each of ${count} conduits`, describeSupply(share), job.citation);
  const each = { ...sizeFor(share, job, nec, work), singleSize: single.size, count };
  if (!job.isNeutral || !isSmaller(each.size, SMALLEST_PARALLEL)) return each;

  work.line(
    'Raised to run in parallel',
    shortWireName(SMALLEST_PARALLEL, job.metal),
    nec.cite.parallel,
  );
  work.inform('parallel-minimum', 'Neutrals in parallel are at least 1/0.', nec.cite.parallel);
  return {
    ...each,
    size: SMALLEST_PARALLEL,
    why: `By ${nec.cite.parallel}, wires in parallel are at least 1/0.`,
  };
}
