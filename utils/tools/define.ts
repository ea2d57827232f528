import type { Fields } from '@/types/field';
import type { Answer, Display, Inputs, Outcome } from '@/types/outcome';
import type { Nec } from '@/utils/code/editions';
import type { Input, Path } from '@/utils/form/fields';
import { parse } from '@/utils/form/parse';
import { joined } from '@/utils/format/words';
import { Refusal, startWorksheet, type Worksheet } from './worksheet';

type Traits = {
  /** What lies under "More options", in a few words. */
  moreHint?: string;
  /** Field advice too long for a help line. */
  tips?: readonly string[];
  /** The answer is in inches, so the screen offers fractions or decimals. */
  showsFractions?: boolean;
  /** Fills this tool's blanks from what a sibling tool asked in another shape. */
  adopt?: (inputs: Inputs) => Inputs;
};

export type Tool = Traits & {
  fields: Fields;
  run: (inputs: Inputs, nec: Nec, display: Display) => Outcome;
};

export function defineTool<F extends Fields>({
  compute,
  ...tool
}: Traits & {
  fields: F;
  compute: (input: Input<F>, nec: Nec, work: Worksheet<Path<F>>) => Answer;
}): Tool {
  return {
    ...tool,
    run(inputs, nec, display) {
      const parsed = parse(tool.fields, inputs);
      if (!parsed.ok) return parsed;
      const { work, written } = startWorksheet(display);
      try {
        const result = compute(parsed.input, nec, work);
        return {
          ok: true,
          ...result,
          ...written,
          headline: joined([result.answer, result.detail]),
        };
      } catch (error) {
        if (error instanceof Refusal)
          return { ok: false, errors: { [error.field]: error.message } };
        throw error;
      }
    },
  };
}
