import type { Option } from '@/types/field';
import type { Inputs } from '@/types/outcome';
import { CONDUIT_LABELS, isListedConduit, isListedWire, WIRE_LABELS } from '@/utils/code/conduit';
import { choice, count, type Input, labelled, quantity, rows, toggle } from '@/utils/form/fields';
import { rowsIn } from '@/utils/form/resolve';
import { SIZES } from '../wireFields';

const TRADE_SIZES = '3/8 1/2 3/4 1 1-1/4 1-1/2 2 2-1/2 3 3-1/2 4 5 6'.split(' ');

export const TRADE_SIZE_OPTIONS: Option<string>[] = TRADE_SIZES.map((value) => ({
  value,
  label: `${value} in`,
  short: value,
  group: 'Inches',
}));

export const CONDUIT_TYPES = labelled<string>({ ...CONDUIT_LABELS, custom: 'Custom area' });

const isCustom = ({ conduitType }: Inputs) => conduitType === 'custom';

function tradeSizeProblem(tradeSize: string, { conduitType }: Inputs) {
  if (!isListedConduit(conduitType, tradeSize)) return 'This conduit is not listed in that size';
  const hasOwnTable = tradeSize === '3/8' && (conduitType === 'FMC' || conduitType === 'LFMC');
  return hasOwnTable ? '3/8 in flex has its own Table 348.22, which is not included' : undefined;
}

export const conduitFields = {
  conduitType: choice('Conduit', CONDUIT_TYPES, { default: 'EMT', wide: true }),
  tradeSize: choice('Trade size', TRADE_SIZE_OPTIONS, {
    when: (conduit) => !isCustom(conduit),
    rejects: tradeSizeProblem,
  }),
  conduitAreaIn2: quantity('Conduit area', 'in2', { when: isCustom, help: 'The whole bore' }),
};

export const nippleField = toggle('Nipple ≤ 24 in', { help: 'Between enclosures' });

export const wireFields = {
  wireType: choice(
    'Wire type',
    labelled<string>({ ...WIRE_LABELS, cable: 'Cable, by its width', custom: 'Custom area' }),
    { default: 'THHN', wide: true },
  ),
  size: choice('Wire size', SIZES, {
    when: ({ wireType }) => wireType !== 'cable' && wireType !== 'custom',
    rejects: (size, { wireType }) =>
      isListedWire(wireType, size) ? undefined : 'This wire type is not listed in that size',
  }),
  diameterIn: quantity('Cable width', 'decimalInches', {
    when: ({ wireType }) => wireType === 'cable',
    help: 'Its widest outside measure',
  }),
  areaIn2: quantity('Area of one wire', 'in2', {
    when: ({ wireType }) => wireType === 'custom',
    help: 'Over the insulation',
  }),
};

export const wiresField = rows(
  'Wires',
  { ...wireFields, count: count('How many') },
  { noun: 'wire', min: 1, help: 'Count every wire, grounds too' },
);

export type ConduitChoice = Input<typeof conduitFields>;
export type WireChoice = Input<typeof wireFields>;

const wireIn = (inputs: Inputs): Inputs =>
  Object.fromEntries(Object.entries(inputs).filter(([name]) => name in wireFields));

/** The tool for one kind of wire starts from the first row of a list, and the reverse. */
export const fromFirstRow = (inputs: Inputs) => ({
  ...wireIn(rowsIn(inputs.wires)[0] ?? {}),
  ...inputs,
});
export const intoFirstRow = (inputs: Inputs) =>
  Object.keys(wireIn(inputs)).length > 0 ? { wires: [wireIn(inputs)], ...inputs } : inputs;

export const FILL_TIPS = [
  'RHH and RHW are far larger with their outer covering. If unsure, choose the covered kind.',
  'Compact areas are only for wire known to be compact, not for all aluminum. For unlisted wire, such as USE-2 or PV, enter the maker’s area as custom.',
  'Flat cable counts as a circle of its width. Twisted wires with no jacket count one by one.',
  'The limits do not apply to a short protective sleeve (Chapter 9, Note 2).',
];
