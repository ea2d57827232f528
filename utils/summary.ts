import type { Display, Inputs, Solved, Step } from '@/types/outcome';
import type { SavedCalc } from '@/types/saved';
import { calculate } from './calculate';
import { type Edition, isEdition } from './code/editions/years';
import { describeInputs, describeUnknown } from './form/describe';
import { joined, plural } from './format/words';
import { findToolDef, supports, type ToolDef } from './tools/catalog';
import type { Tool } from './tools/define';
import { findTool } from './tools/registry';

const DISPLAYS: Partial<Display>[] = [{}, { fractionDenominator: 8 }, { bendDisplay: 'decimal' }];

/** The tool and edition of a saved calculation, if this version has both. */
export function toolFor({ toolId, codeEdition }: SavedCalc) {
  const [def, tool] = [findToolDef(toolId), findTool(toolId)];
  return def && tool && supports(def, codeEdition)
    ? { def, tool, edition: codeEdition }
    : undefined;
}

/** Whether the saved answer is still the answer, however it was being displayed. */
export const stillAgrees = ({ toolId, codeEdition, inputs, resultSummary }: SavedCalc) =>
  isEdition(codeEdition) &&
  DISPLAYS.some((display) => {
    const outcome = calculate(toolId, codeEdition, inputs, display);
    return outcome.ok && outcome.headline === resultSummary;
  });

export const disagreement = ({ resultSummary }: SavedCalc) =>
  `This differs from the answer that was saved: ${resultSummary}.`;

const cite = (citation?: string) => (citation ? ` [${citation}]` : '');
const section = (title: string, lines: string[]) =>
  lines.length > 0 && [title, ...lines].join('\n- ');
const stepLine = ({ label, value, citation }: Step) => `${label} = ${value}${cite(citation)}`;

type Worked = { def: ToolDef; tool: Tool; edition: Edition; inputs: Inputs; outcome: Solved };

/** Plain text that stands alone for an inspector. */
export function summaryText(
  { def, tool, edition, inputs, outcome }: Worked,
  name?: string,
  notice?: string,
) {
  const { headline, why, listing, steps, notes, reference } = outcome;
  const { own, listed } = describeInputs(tool.fields, inputs);
  const notesAt = (level: string) =>
    notes.filter((note) => note.level === level).map((note) => note.text + cite(note.citation));
  return joined(
    [
      joined([name, `${def.title}, NEC ${edition}`], '\n'),
      joined([`Answer: ${headline}`, why, notice], '\n'),
      section('Warnings', notesAt('warning')),
      section('Inputs', [...own, ...listed]),
      listing && section(listing.title, listing.lines.map(stepLine)),
      section('Work', steps.map(stepLine)),
      section('Notes', notesAt('info')),
      reference,
    ],
    '\n\n',
  );
}

export function savedText(calc: SavedCalc, display: Display) {
  const { name, toolId, codeEdition, inputs, resultSummary } = calc;
  const known = toolFor(calc);
  const outcome = known && calculate(toolId, known.edition, inputs, display);
  if (known && outcome?.ok)
    return summaryText(
      { ...known, inputs, outcome },
      name,
      stillAgrees(calc) ? undefined : disagreement(calc),
    );
  return joined(
    [
      `${name}\n${findToolDef(toolId)?.title ?? toolId}, NEC ${codeEdition}`,
      `Answer as saved: ${resultSummary}\nThis version cannot work it again.`,
      section('Inputs', describeUnknown(inputs)),
    ],
    '\n\n',
  );
}

export const projectText = (name: string, calcs: SavedCalc[], display: Display) =>
  [
    `${name}\n${plural(calcs.length, 'calculation')}`,
    ...calcs.map((calc) => savedText(calc, display)),
  ].join('\n\n----------\n\n');
