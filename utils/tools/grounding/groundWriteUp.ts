import { citedAmps, lowerRating } from '@/utils/code/ampacity';
import type { Nec } from '@/utils/code/editions';
import { areaOf, isSmaller, listedSize } from '@/utils/code/wire';
import { formatNumber, show } from '@/utils/format/quantity';
import { shortWireName, sizeName, wireName } from '@/utils/format/wire';
import { joined } from '@/utils/format/words';
import type { Worksheet } from '../worksheet';
import { totalArea, type Wires, wiresAmpacity } from './baseline';
import type { EquipmentGround } from './equipmentGround';
import { circuitNotes, sizeNotes } from './groundNotes';

const whole = (n: number) => formatNumber(n, 0);

function writeBaseline(ground: EquipmentGround, baseline: Wires, nec: Nec, work: Worksheet) {
  const { searchDuty: duty, circuit } = ground;
  const wires = shortWireName(baseline.size, circuit.circuitMaterial, baseline.sets);
  if (!duty) return work.line('Hot wire before upsizing, as entered', wires, nec.cite.egcUpsizing);
  const carries = joined([
    `carries ${show(wiresAmpacity(nec, baseline, duty), 'ampacity')}`,
    duty.factor < 1 && `derated to ${show(duty.factor * 100, 'percent')}`,
  ]);
  const label = ground.ratio > 1 ? 'Smallest hot wire for this circuit' : 'Hot wire, not upsized';
  const column = lowerRating(duty.terminationC, duty.insulationC);
  work.line(`${label}: ${carries}`, wires, citedAmps(nec, baseline.size, duty.material, column));
}

export function writeGroundSteps(ground: EquipmentGround, nec: Nec, work: Worksheet) {
  const { circuit, metal, table, installed, baseline, ratio, size, requiredCmil } = ground;
  if (circuit.circuit === 'motor-instantaneous') {
    const label = `Time-delay fuse: ${show(circuit.motorFlcAmps, 'amps')} × ${circuit.fusePercent}%, next rating`;
    work.step(label, ground.sizingAmps, 'amps', nec.cite.egcInstantaneous);
  }
  work.line(
    `Table size for ${show(ground.sizingAmps, 'amps')}`,
    shortWireName(table.value, metal),
    table,
  );
  if (baseline) writeBaseline(ground, baseline, nec, work);

  if (installed && baseline && ratio > 1) {
    const times = `× ${formatNumber(ratio, 4)}`;
    work.line(
      `Increase: ${whole(totalArea(installed))} ÷ ${whole(totalArea(baseline))} cmil`,
      times,
      nec.cite.egcUpsizing,
    );
    work.step(
      `Ground needed: ${whole(areaOf(table.value))} ${times}`,
      ground.wantedCmil,
      'cmil',
      nec.cite.egcUpsizing,
    );
  }
  if (ground.governedBy === 'circuit-conductors')
    work.step('Need not be larger than the hot wires', requiredCmil, 'cmil', nec.cite.egcCeiling);
  if (ground.governedBy !== 'table' || size !== table.value)
    work.line(
      `Size chosen: ${whole(areaOf(size))} cmil, ${whole(areaOf(size) - requiredCmil)} to spare`,
      shortWireName(size, metal),
      nec.tables.conductorProperties.citation,
    );
}

function whyThisSize({ governedBy, table, sizingAmps }: EquipmentGround, { cite }: Nec) {
  if (governedBy === 'upsized')
    return `The hot wires are larger than needed, so ${cite.egcUpsizing} enlarges the ground to match.`;
  if (governedBy === 'circuit-conductors')
    return `By ${cite.egcCeiling}, the ground need not be larger than the hot wires.`;
  return `${table.citation} sets the size, from the ${show(sizingAmps, 'amps')} device.`;
}

/** Writes one circuit's steps and notes, and gives its headline. */
export function writeUpGround(ground: EquipmentGround, nec: Nec, work: Worksheet) {
  const { size, metal, table, egcCount, sizeAt60C } = ground;
  writeGroundSteps(ground, nec, work);
  if (egcCount > 1)
    work.line(
      'One full size in each conduit or cable',
      shortWireName(size, metal, egcCount),
      nec.cite.egcParallel,
    );
  [...circuitNotes(ground, nec), ...sizeNotes(ground, nec)].forEach(work.note);

  const qualifiers = joined([
    egcCount > 1 && `in each of ${egcCount} raceways`,
    isSmaller(listedSize(table.value), size) && `upsized from ${sizeName(table.value)}`,
  ]);
  return {
    answer: wireName(size, metal),
    detail: joined(
      [qualifiers, sizeAt60C && `(${sizeName(sizeAt60C)} if NM cable or 60 °C lugs)`],
      ' ',
    ),
    why: whyThisSize(ground, nec),
    verdict: ground.hotWires === 'undersized' ? ('caution' as const) : undefined,
  };
}
