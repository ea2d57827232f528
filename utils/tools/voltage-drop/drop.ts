import type { Answer } from '@/types/outcome';
import { certain, exceeds } from '@/utils/arithmetic';
import { assumedTerminationC, tableAmps } from '@/utils/code/ampacity';
import { ROOT_3 } from '@/utils/code/demand';
import type { Nec } from '@/utils/code/editions';
import { smallConductorLimit } from '@/utils/code/overcurrent';
import { BUILDING_SIZES, tooSmallToParallel } from '@/utils/code/wire';
import { formatNumber } from '@/utils/format/quantity';
import { joined } from '@/utils/format/words';
import { parallelMinimum } from '../wireFields';
import type { Worksheet } from '../worksheet';
import type { Run } from './dropFields';
import { writeImpedance } from './impedance';

export const OHMS_LAW = 'Ohm’s law';
const [BRANCH_PERCENT, TOTAL_PERCENT] = [3, 5];

export const showDrop = (volts: number) =>
  `${formatNumber(volts, volts < 1 ? 2 : 1, { fixed: true })} V`;
export const showPercent = (percent: number) => `${formatNumber(percent, 2, { fixed: true })}%`;

const pathFactor = ({ phase }: Pick<Run, 'phase'>) => (phase === 3 ? ROOT_3 : 2);

/** The volts lost for each amp carried one foot. */
export const dropPerAmpFoot = (zOhmsPerKft: number, run: Pick<Run, 'phase' | 'sets'>) =>
  (pathFactor(run) * zOhmsPerKft) / (1000 * run.sets);

function writeWireAmps({ size, material, sets, terminationC }: Run, nec: Nec, work: Worksheet) {
  const { citation } = nec.tables.ampacity;
  if (size === undefined || !BUILDING_SIZES[material].includes(size)) {
    work.warn(
      'ampacity-unchecked',
      'Whether the wire can carry the load was not checked.',
      citation,
    );
    return null;
  }
  const column = terminationC ?? assumedTerminationC(tableAmps(nec, size, material, 75) * sets);
  const limit = smallConductorLimit(nec, size, material) ?? Infinity;
  const amps = Math.min(tableAmps(nec, size, material, column) * sets, limit);
  work.inform(
    'ampacity-basis',
    `Ampacity is from the ${column} °C column, at 30 °C with three wires, and no continuous load unless entered. The smaller sizes allowed for a dwelling service are not used.`,
    nec.cite.terminations,
  );
  const source = joined([citation, amps === limit && nec.tables.smallConductorLimit.citation]);
  return work.step(`The wire may carry, at ${column} °C`, amps, 'ampacity', source);
}

/** The wire's impedance and what it may carry, written up. */
export function writeWire(run: Run, nec: Nec, work: Worksheet<'sets'>) {
  const { size, sets, customZOhmsPerKft } = run;
  if (size !== undefined && tooSmallToParallel(size, sets))
    work.refuse('sets', parallelMinimum(nec));
  if (customZOhmsPerKft !== undefined)
    work.inform('custom-z', 'Your Z replaces Table 9, the raceway and the power factor.');
  const zOhmsPerKft =
    customZOhmsPerKft === undefined
      ? writeImpedance(certain(size), run, nec, work).zOhmsPerKft
      : work.step('Impedance', customZOhmsPerKft, 'ohmsPerKft', 'As entered');
  return { zOhmsPerKft, wireAmps: writeWireAmps(run, nec, work) };
}

type Loaded = ReturnType<typeof writeWire> & {
  lengthFt: number;
  loadAmps: number;
  upstreamPercent?: number;
};

/** The drop at one length and load, with the advice that it calls for. */
export function writeDrop(run: Run, loaded: Loaded, nec: Nec, work: Worksheet) {
  const { zOhmsPerKft, wireAmps, lengthFt, loadAmps, upstreamPercent = 0 } = loaded;
  const dropVolts = dropPerAmpFoot(zOhmsPerKft, run) * lengthFt * loadAmps;
  const dropPercent = (100 * dropVolts) / run.sourceVolts;
  const totalPercent = dropPercent + upstreamPercent;
  const loadVolts = run.sourceVolts - dropVolts;

  const product = [
    pathFactor(run),
    formatNumber(zOhmsPerKft, 4),
    work.show(lengthFt, 'feet'),
    work.show(loadAmps, 'amps'),
  ];
  const divisor = formatNumber(1000 * run.sets, 0);
  work.line(`Drop: ${product.join(' × ')} ÷ ${divisor}`, showDrop(dropVolts), OHMS_LAW);
  work.line(`Of ${work.show(run.sourceVolts, 'volts')}`, showPercent(dropPercent), OHMS_LAW);
  if (upstreamPercent > 0) work.line('With the feeder’s drop', showPercent(totalPercent), OHMS_LAW);
  work.line('At the load', showDrop(loadVolts), OHMS_LAW);

  const overload =
    wireAmps !== null &&
    exceeds(loadAmps, wireAmps) &&
    `over the wire’s ${work.show(wireAmps, 'ampacity')}`;
  if (overload)
    work.warn(
      'over-ampacity',
      `The load is ${overload}. That can be lawful on terminals marked 75 °C where 60 °C was assumed, on a dwelling service sized by its own rule, or on a motor circuit. Otherwise use a larger wire.`,
      nec.tables.ampacity.citation,
    );
  const [isOverBranch, isOverTotal] = [
    exceeds(dropPercent, BRANCH_PERCENT),
    exceeds(totalPercent, TOTAL_PERCENT),
  ];
  if (isOverBranch)
    work.warn(
      'over-3-percent',
      'Over the 3% advised for a branch circuit or feeder. This is advice, not a requirement.',
      nec.cite.dropAdvice,
    );
  if (isOverTotal)
    work.warn(
      'over-5-percent',
      'Over the 5% advised for the feeder and branch circuit together.',
      nec.cite.dropAdvice,
    );

  const common: Pick<Answer, 'verdict' | 'reference'> = {
    verdict: overload || isOverBranch || isOverTotal ? 'caution' : undefined,
    reference: run.customZOhmsPerKft ? nec.cite.dropAdvice : nec.tables.impedance.citation,
  };
  return {
    values: { zOhmsPerKft, wireAmps, dropVolts, dropPercent, loadVolts },
    totalPercent,
    overload: overload && `the load is ${overload}`,
    drop: `${showDrop(dropVolts)}, ${showPercent(dropPercent)}`,
    common,
  };
}
