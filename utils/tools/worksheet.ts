import type { Display, Lookup, Note, Step } from '@/types/outcome';
import type { Unit } from '@/types/unit';
import type { Cited, Source } from '@/utils/code/editions';
import { show } from '@/utils/format/quantity';

export type Refuse<Name extends string> = (field: Name, message: string) => never;

export type Worksheet<Name extends string = never> = {
  /** Writes a line of the work and hands back the unrounded number. */
  step: (label: string, figure: number | Cited, unit: Unit, citation?: string) => number;
  /** Writes a line whose result is not a number. */
  line: (label: string, value: string, source?: string | Source) => void;
  /** Adds a note, unless one with its id is there already. */
  note: (note: Note) => void;
  warn: (id: string, text: string, citation?: string) => void;
  inform: (id: string, text: string, citation?: string) => void;
  /** A figure as the user's display settings show it. */
  show: (n: number, unit: Unit) => string;
  /** Ends the calculation: there is no lawful answer until this field changes. */
  refuse: Refuse<Name>;
};

export class Refusal extends Error {
  field: string;
  constructor(field: string, message: string) {
    super(message);
    this.field = field;
  }
}

export function startWorksheet(display: Display) {
  const steps: Step[] = [];
  const notes: Note[] = [];
  const lookups: Lookup[] = [];

  function markRow({ table, index }: NonNullable<Source['row']>) {
    const lookup = lookups.find((seen) => seen.table === table);
    if (!lookup) lookups.push({ table, rows: [index] });
    else if (!lookup.rows.includes(index)) lookup.rows.push(index);
  }

  const work: Worksheet<string> = {
    show: (n, unit) => show(n, unit, display),
    line(label, value, source) {
      const { citation, row }: Partial<Source> =
        typeof source === 'object' ? source : { citation: source };
      steps.push({ label, value, citation });
      if (row) markRow(row);
    },
    step(label, figure, unit, citation) {
      const value = typeof figure === 'number' ? figure : figure.value;
      work.line(label, work.show(value, unit), typeof figure === 'number' ? citation : figure);
      return value;
    },
    note(note) {
      if (!notes.some(({ id }) => id === note.id)) notes.push(note);
    },
    warn: (id, text, citation) => work.note({ id, level: 'warning', text, citation }),
    inform: (id, text, citation) => work.note({ id, level: 'info', text, citation }),
    refuse(field, message) {
      throw new Refusal(field, message);
    },
  };
  return { work, written: { steps, notes, lookups } };
}

/** For a trial run whose work is not shown. It still refuses. */
export function scratchSheet<Name extends string>(work: Worksheet<Name>): Worksheet<Name> {
  const ignore = () => {};
  return {
    ...work,
    step: (_label, figure) => (typeof figure === 'number' ? figure : figure.value),
    line: ignore,
    note: ignore,
    warn: ignore,
    inform: ignore,
  };
}
