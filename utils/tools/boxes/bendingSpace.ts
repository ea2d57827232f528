import type { Answer } from '@/types/outcome';
import { certain } from '@/utils/arithmetic';
import type { Nec } from '@/utils/code/editions';
import { isSmaller, sizesBetween, type WireSize } from '@/utils/code/wire';
import { choice, count, toggle } from '@/utils/form/fields';
import { NO_VALUE } from '@/utils/format/quantity';
import { sizeName } from '@/utils/format/wire';
import { plural } from '@/utils/format/words';
import { defineTool } from '../define';
import { sizeOptions } from '../wireFields';
import type { Worksheet } from '../worksheet';

type SpaceTable = { citation: string; rows: { sizes: string[]; spaceIn: (number | null)[] }[] };

/** Table 312.6(B)'s last column serves this many wires or more. */
const LAST_COLUMN_B = 4;
const FROM_THE_LUG = 'Measured straight from the end of the lug to the wall or barrier.';

const sizeField = (largest: WireSize, help?: string) =>
  choice('Wire size', sizeOptions(sizesBetween('14', largest)), { help });
const wiresPerTerminal = count('Wires per terminal', { default: 1, max: 20 });

const rowFor = <Row extends { sizes: string[] }>({ rows }: { rows: Row[] }, size: WireSize) =>
  certain(rows.find((row) => row.sizes.includes(size)));

function writeCell(label: string, spaceIn: number | null, citation: string, work: Worksheet) {
  work.line(label, spaceIn === null ? NO_VALUE : work.show(spaceIn, 'inches'), citation);
  if (spaceIn === null)
    work.inform('not-specified', 'The table sets no minimum for wire this small.', citation);
  return spaceIn;
}

function readCell(
  { citation }: SpaceTable,
  { spaceIn }: SpaceTable['rows'][number],
  { size, wires, column = wires }: { size: WireSize; wires: number; column?: number },
  work: Worksheet<'wiresPerTerminal'>,
) {
  const cell = spaceIn[column - 1];
  if (cell === undefined)
    return work.refuse(
      'wiresPerTerminal',
      `${citation} stops at ${plural(spaceIn.length, 'wire')} of ${sizeName(size)} per terminal`,
    );
  return writeCell(
    `${plural(wires, 'wire')} of ${sizeName(size)} per terminal`,
    cell,
    citation,
    work,
  );
}

const spaceAnswer = (spaceIn: number | null, table: SpaceTable, work: Worksheet): Answer => ({
  values: { spaceIn },
  answer: spaceIn === null ? 'No minimum specified' : work.show(spaceIn, 'inches'),
  why: spaceIn === null ? 'Leave room to make the connection.' : FROM_THE_LUG,
  reference: table.citation,
});

type Terminal = { size: WireSize; wires: number; isCompact: boolean; hasRemovableLugs: boolean };

function throughSideWall(terminal: Terminal, nec: Nec, work: Worksheet<'wiresPerTerminal'>) {
  const table = nec.tables.bendingSpaceA;
  const tableIn = readCell(table, rowFor(table, terminal.size), terminal, work);
  return { table, tableIn, usedCompact: false, reductionIn: 0 };
}

function throughOppositeWall(terminal: Terminal, nec: Nec, work: Worksheet<'wiresPerTerminal'>) {
  const { size, wires, isCompact, hasRemovableLugs } = terminal;
  const table = nec.tables.bendingSpaceB;
  const column = Math.min(wires, LAST_COLUMN_B);
  const compactRow = table.rows.find(
    (row) =>
      isCompact && row.compactSizes.some((each) => each === size) && column <= row.spaceIn.length,
  );
  const row = compactRow ?? rowFor(table, size);
  return {
    table,
    tableIn: readCell(table, row, { size, wires, column }, work),
    usedCompact: compactRow !== undefined,
    reductionIn: hasRemovableLugs ? certain(row.lugReductionIn[column - 1]) : 0,
  };
}

export const cabinetSpace = defineTool({
  moreHint: 'compact aluminum, removable lugs',
  tips: [
    'With the opposite wall off, the answer is also the cabinet’s gutter width (312.6(A)).',
    'The two exceptions to 312.6(B)(2) and the panelboard allowances of 408.55 are not applied.',
  ],
  fields: {
    size: sizeField('2000'),
    wiresPerTerminal,
    oppositeWall: toggle('Through the opposite wall', {
      default: true,
      help: 'The wire passes through the wall that its lug faces',
    }),
    compactAluminum: toggle('Compact aluminum', { more: true, help: 'AA-8000, compact stranded' }),
    removableLugs: toggle('Removable or lay-in lugs', { more: true, help: 'One wire in each' }),
  },

  compute(
    { size, wiresPerTerminal: wires, oppositeWall, compactAluminum, removableLugs },
    nec,
    work,
  ) {
    const terminal = { size, wires, isCompact: compactAluminum, hasRemovableLugs: removableLugs };
    const { table, tableIn, usedCompact, reductionIn } = (
      oppositeWall ? throughOppositeWall : throughSideWall
    )(terminal, nec, work);
    const section = oppositeWall ? nec.cite.cabinetOppositeWall : nec.cite.cabinetSideWall;

    if (usedCompact) work.line('Row used', 'Compact aluminum', table.citation);
    else if (compactAluminum)
      work.inform('compact-not-applied', 'No compact aluminum figure applies here.', section);
    if (reductionIn > 0) work.step('Less, for removable lugs', reductionIn, 'inches', section);
    else if (removableLugs)
      work.inform('no-lug-reduction', 'Removable lugs earn no reduction here.', section);

    const spaceIn = tableIn === null ? null : tableIn - reductionIn;
    return {
      ...spaceAnswer(spaceIn, table, work),
      values: { spaceIn, reductionIn, table: table.citation.replace('Table ', '') },
    };
  },
});

export const gutterSpace = defineTool({
  tips: [
    'For auxiliary gutters and wireways where wires bend on entering, on leaving or at an end, or where the run turns more than 30°.',
  ],
  fields: { size: sizeField('2000', 'The largest wire') },

  compute({ size }, nec, work) {
    const table = nec.tables.bendingSpaceA;
    const [cell = null] = rowFor(table, size).spaceIn;
    const spaceIn = writeCell(`One wire of ${sizeName(size)}`, cell, table.citation, work);
    work.inform(
      'gutter-fill',
      'Wires may fill only 20% of the cross section.',
      nec.cite.gutterFill,
    );
    if (!isSmaller(size, '4'))
      work.warn(
        'pull-box-rule',
        'If wires are pulled through, keep their entries 8 × the trade size apart for a straight pull, and 6 × for an angle pull.',
        nec.cite.gutterPulls,
      );
    return {
      ...spaceAnswer(spaceIn, table, work),
      why: 'The one-wire figure holds in a gutter or wireway, even for parallel sets.',
      reference: nec.cite.gutterBends,
    };
  },
});

export const motorSpace = defineTool({
  tips: ['For controller enclosures, not for the box on the motor (430.12).'],
  fields: { size: sizeField('900'), wiresPerTerminal },

  compute({ size, wiresPerTerminal: wires }, nec, work) {
    if (wires > 2)
      work.refuse('wiresPerTerminal', 'For three or more wires, use Cabinet (Article 312)');
    const table = nec.tables.bendingSpaceMotor;
    return spaceAnswer(readCell(table, rowFor(table, size), { size, wires }, work), table, work);
  },
});
