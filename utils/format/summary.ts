import type { Solved } from '@/types/outcome';
import { joined } from './words';

const cite = (citation?: string) => (citation ? ` [${citation}]` : '');

/** Plain text that stands alone for an inspector. */
export const summaryText = (
  name: string,
  edition: string,
  inputs: string[],
  { headline, why, steps, notes, reference }: Solved,
) =>
  joined(
    [
      `${name}\nNEC ${edition}`,
      `Answer: ${headline}\n${why}`,
      ['Inputs', ...inputs].join('\n- '),
      ['Work', ...steps.map((step) => `${step.label}: ${step.value}${cite(step.citation)}`)].join(
        '\n- ',
      ),
      notes
        .map(
          (note) =>
            `${note.level === 'warning' ? 'Warning' : 'Note'}: ${note.text}${cite(note.citation)}`,
        )
        .join('\n'),
      reference,
    ],
    '\n\n',
  );
