import type { Tool } from './define';
import { bondingJumper } from './grounding/bondingJumper';
import { egc } from './grounding/egc';
import { egcShared } from './grounding/egcShared';
import { gec } from './grounding/gec';
import { gecDc } from './grounding/gecDc';
import { gecTaps } from './grounding/gecTaps';

// Behind functions, so that inline requires load only the tool that is opened.
const TOOLS = new Map<string, () => Tool>([
  ['gec', () => gec],
  ['egc', () => egc],
  ['egc-shared', () => egcShared],
  ['gec-taps', () => gecTaps],
  ['gec-dc', () => gecDc],
  ['bonding-jumper', () => bondingJumper],
]);

export const findTool = (id: string) => TOOLS.get(id)?.();
