import { atMost, certain, exceeds } from '@/utils/arithmetic';
import type { Nec } from '@/utils/code/editions';
import { egcTableSize } from '@/utils/code/grounding';
import { ratingFor } from '@/utils/code/overcurrent';
import {
  AREA_SLACK,
  areaOf,
  isSmaller,
  type Metal,
  roundUp,
  tooSmallToParallel,
} from '@/utils/code/wire';
import { parallelMinimum } from '../wireFields';
import type { Refuse } from '../worksheet';
import {
  type Duty,
  passes,
  searchBaseline,
  totalArea,
  type Wires,
  wiresAmpacity,
} from './baseline';
import type { Circuit } from './circuitFields';

type RefuseCircuit = Refuse<keyof Circuit>;
export type EquipmentGround = ReturnType<typeof sizeEquipmentGround>;

const DWELLING_SHARE = 0.83;

/** Refuses inputs that contradict each other, and gives the number of grounds to run. */
export function checkCircuit(circuit: Circuit, nec: Nec, refuse: RefuseCircuit) {
  const { circuitSize, sets, raceways = sets, loadAmps, deviceAmps } = circuit;
  if (circuitSize && tooSmallToParallel(circuitSize, sets))
    refuse('circuitSize', parallelMinimum(nec));
  if (sets % raceways !== 0) refuse('raceways', `Must divide the wires per phase (${sets}) evenly`);
  if (circuit.circuit === 'general' && exceeds(loadAmps ?? 0, certain(deviceAmps)))
    refuse('loadAmps', 'Cannot be more than the breaker or fuse');
  return raceways;
}

function sizingAmpsFor(circuit: Circuit, nec: Nec, refuse: RefuseCircuit) {
  if (circuit.circuit !== 'motor-instantaneous') return certain(circuit.deviceAmps);
  const fuseAmps = (certain(circuit.motorFlcAmps) * circuit.fusePercent) / 100;
  return (
    ratingFor(nec, fuseAmps, 'fuse') ?? refuse('motorFlcAmps', 'Past the largest standard fuse')
  );
}

function statedBaseline(
  circuit: Circuit,
  installed: Wires | undefined,
  nec: Nec,
  refuse: RefuseCircuit,
) {
  const { minimumSize: size, minimumSets: sets = circuit.sets } = circuit;
  if (!size) return undefined;
  if (!installed) return refuse('circuitSize', 'Needed to compare with the size before upsizing');
  if (tooSmallToParallel(size, sets)) refuse('minimumSize', parallelMinimum(nec));
  if (totalArea({ size, sets }) > totalArea(installed))
    refuse('minimumSize', 'Cannot be more wire than is installed');
  return { size, sets };
}

function judge(installed: Wires, duty: Duty, nec: Nec) {
  if (passes(nec, installed, duty)) return 'adequate';
  const { deviceAmps = 0 } = duty;
  const suitsDwelling =
    installed.sets === 1 &&
    deviceAmps >= 100 &&
    deviceAmps <= 400 &&
    atMost(DWELLING_SHARE * deviceAmps, wiresAmpacity(nec, installed, duty));
  return suitsDwelling ? 'dwelling-only' : 'undersized';
}

/** 250.122 for one circuit. With `upsizes` off, enlarged hot wires do not enlarge the ground. */
export function sizeEquipmentGround(
  circuit: Circuit,
  metal: Metal,
  nec: Nec,
  refuse: RefuseCircuit,
  upsizes = true,
) {
  const egcCount = checkCircuit(circuit, nec, refuse);
  const sizingAmps = sizingAmpsFor(circuit, nec, refuse);
  const table = egcTableSize(nec, sizingAmps, metal);

  const { circuit: kind, circuitSize, circuitMaterial, motorFlcAmps } = circuit;
  const installed = circuitSize ? { size: circuitSize, sets: circuit.sets } : undefined;
  const loadAmps = circuit.loadAmps ?? (motorFlcAmps && 1.25 * motorFlcAmps);
  const isCheckable = kind === 'general' || (kind !== 'cord' && loadAmps !== undefined);
  const duty: Duty = {
    material: circuitMaterial,
    insulationC: circuit.insulationC,
    terminationC: circuit.terminationC,
    factor: circuit.deratingPercent / 100,
    loadAmps: loadAmps ?? 0,
    deviceAmps: kind === 'general' ? sizingAmps : undefined,
  };
  const hotWires = installed && isCheckable ? judge(installed, duty, nec) : 'unchecked';

  // Aluminum as large as a copper hot wire carries less, and undersized hot wires are no yardstick.
  const hasCeiling = !(metal === 'al' && circuitMaterial === 'cu') && hotWires !== 'undersized';
  const ceilingCmil = installed && hasCeiling ? totalArea(installed) : Infinity;

  function groundFor(baseline: Wires | undefined) {
    const ratio = installed && baseline ? totalArea(installed) / totalArea(baseline) : 1;
    const wantedCmil = areaOf(table.value) * ratio;
    const requiredCmil = Math.min(wantedCmil, ceilingCmil);
    return { ratio, wantedCmil, requiredCmil, size: roundUp(requiredCmil) };
  }

  const stated = upsizes ? statedBaseline(circuit, installed, nec, refuse) : undefined;
  const searched = upsizes && !stated && isCheckable ? installed : undefined;
  const searchDuty = {
    ...duty,
    loadAmps: loadAmps ?? sizingAmps,
    factor: nec.rules.baselineCountsDerating ? duty.factor : 1,
  };
  const baseline = searched ? searchBaseline(nec, searched, searchDuty) : stated;
  const ground = groundFor(baseline);
  const size =
    ground.size ?? refuse('circuitSize', 'The upsized ground would be larger than any single wire');

  function whatIfs(wires: Wires) {
    const sizeWith = (change: Partial<Duty>) =>
      groundFor(searchBaseline(nec, wires, { ...searchDuty, ...change })).size;
    const ifSmaller = (other?: string) => (other && isSmaller(other, size) ? other : null);
    const couldBe60C = sizingAmps <= 100 && passes(nec, wires, { ...duty, terminationC: 60 });
    const atLightLoad =
      loadAmps === undefined && ground.ratio > 1 ? sizeWith({ loadAmps: 0 }) : size;
    return {
      alternateSize:
        searchDuty.factor === duty.factor ? null : ifSmaller(sizeWith({ factor: duty.factor })),
      sizeAt60C: couldBe60C ? ifSmaller(sizeWith({ terminationC: 60 })) : null,
      loadMayRaise: !atLightLoad || isSmaller(size, atLightLoad),
    };
  }

  const isCut = exceeds(ground.wantedCmil, ceilingCmil, AREA_SLACK);
  const governedBy = isCut ? 'circuit-conductors' : ground.ratio > 1 ? 'upsized' : 'table';
  return {
    ...ground,
    ...(searched
      ? whatIfs(searched)
      : { alternateSize: null, sizeAt60C: null, loadMayRaise: false }),
    circuit,
    metal,
    size,
    governedBy,
    sizingAmps,
    table,
    installed,
    hotWires,
    baseline,
    searchDuty: searched && searchDuty,
    upsizingUnchecked: upsizes && !baseline,
    ceilingCmil,
    egcCount,
  } as const;
}

export const groundValues = (ground: EquipmentGround) => ({
  size: ground.size,
  tableSize: ground.table.value,
  sizingAmps: ground.sizingAmps,
  baselineSize: ground.baseline?.size ?? null,
  baselineSets: ground.baseline?.sets ?? null,
  ratio: ground.ratio,
  requiredCmil: ground.requiredCmil,
  governedBy: ground.governedBy,
  egcCount: ground.egcCount,
  alternateSize: ground.alternateSize,
  sizeAt60C: ground.sizeAt60C,
});
