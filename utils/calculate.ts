import type { Display, Inputs, Outcome } from '@/types/outcome';
import { NEC } from './code/editions';
import type { Edition } from './code/editions/years';
import { isInputs } from './form/resolve';
import { DEFAULT_DISPLAY } from './format/quantity';
import { findToolDef, NOT_IN_EDITION, supports } from './tools/catalog';
import { findTool } from './tools/registry';

/** The one door to every calculator. It is pure, and answers any input without throwing. */
export function calculate(
  toolId: string,
  edition: Edition,
  inputs: Inputs,
  display?: Partial<Display>,
): Outcome {
  const [toolDef, tool] = [findToolDef(toolId), findTool(toolId)];
  if (!toolDef || !tool) return { ok: false, errors: { toolId: 'There is no such calculator' } };
  if (!supports(toolDef, edition)) return { ok: false, errors: { edition: NOT_IN_EDITION } };

  const typed = isInputs(inputs) ? inputs : {};
  const outcome = tool.run(typed, NEC[edition], { ...DEFAULT_DISPLAY, ...display });
  // Geometry and Ohm's law have no section number, and no edition.
  return outcome.ok && /\d/.test(outcome.reference)
    ? { ...outcome, reference: `${outcome.reference}, ${edition}` }
    : outcome;
}
