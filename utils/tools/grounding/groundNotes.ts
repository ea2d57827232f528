import type { Note } from '@/types/outcome';
import { atMost } from '@/utils/arithmetic';
import type { Nec } from '@/utils/code/editions';
import { areaOf, sizeBelow, type WireSize } from '@/utils/code/wire';
import { formatNumber } from '@/utils/format/quantity';
import { sizeName } from '@/utils/format/wire';
import type { Worksheet } from '../worksheet';
import type { EquipmentGround } from './equipmentGround';

const warning = (id: string, text: string, citation: string): Note => ({
  id,
  level: 'warning',
  text,
  citation,
});
const info = (id: string, text: string, citation: string): Note => ({
  id,
  level: 'info',
  text,
  citation,
});
const present = (notes: (Note | false | null)[]) => notes.filter((note) => !!note);

function whatWouldCheck({ installed, circuit }: EquipmentGround) {
  if (!installed) return 'the hot wire';
  return circuit.circuit === 'cord' ? 'the size before upsizing' : 'the ampacity needed';
}

/** Doubts about the circuit itself, which matter whether or not it sets a shared ground. */
export const circuitNotes = (ground: EquipmentGround, { cite }: Nec) =>
  present([
    ground.hotWires === 'undersized' &&
      warning(
        'conductor-undersized',
        'The hot wires look too small for this breaker or load.',
        cite.conductorProtection,
      ),
    ground.hotWires === 'dwelling-only' &&
      warning(
        'dwelling-only',
        'These hot wires suit this breaker only if they carry a dwelling’s entire load, not a subpanel’s.',
        cite.dwellingService,
      ),
    ground.loadMayRaise &&
      warning(
        'load-may-raise',
        'Enter the ampacity needed: a light load makes the ground larger still.',
        cite.egcUpsizing,
      ),
    ground.upsizingUnchecked &&
      info(
        'upsizing-unchecked',
        `Oversized hot wires need a larger ground. Enter ${whatWouldCheck(ground)} to check.`,
        cite.egcUpsizing,
      ),
  ]);

export const unlistedSizeNotes = (tableSize: WireSize, nec: Nec) =>
  present([
    tableSize === '1200' &&
      info(
        'nonstandard-1200',
        '1200 kcmil is not a listed size. The next is 1250 kcmil.',
        nec.tables.egc.citation,
      ),
  ]);

function nearMiss({ size, ratio, requiredCmil }: EquipmentGround, nec: Nec) {
  const below = sizeBelow(size);
  if (!below || ratio <= 1 || !atMost(requiredCmil, 1.001 * areaOf(below))) return null;
  const shortfall = formatNumber(requiredCmil - areaOf(below), 1);
  return info(
    'near-miss',
    `Ask your inspector: ${sizeName(below)} is only ${shortfall} cmil short. That is rounding in the area table, which many forgive.`,
    nec.tables.conductorProperties.citation,
  );
}

/** Notes about the size that this circuit arrived at. */
export const sizeNotes = (ground: EquipmentGround, nec: Nec) =>
  present([
    ground.sizeAt60C !== null &&
      info(
        'check-60c',
        `With NM, UF or 60 °C lugs, ${sizeName(ground.sizeAt60C)} is enough.`,
        nec.cite.nmAt60C,
      ),
    ground.alternateSize !== null &&
      info(
        'derating-disputed',
        `Ask your inspector: many do not count an increase forced by derating, and accept ${sizeName(ground.alternateSize)}.`,
        nec.cite.egcUpsizing,
      ),
    nearMiss(ground, nec),
    ground.egcCount > 1 &&
      info(
        'parallel-full-size',
        'Each conduit or cable needs the full size. The ground in stock cable often falls short.',
        nec.cite.egcParallel,
      ),
    ...unlistedSizeNotes(ground.table.value, nec),
  ]);

export const noteFaultCurrent = (nec: Nec, work: Worksheet) =>
  work.inform(
    'fault-current',
    'A long run or high fault current may need more. Metal conduit can serve as the ground instead.',
    nec.cite.faultPath,
  );
