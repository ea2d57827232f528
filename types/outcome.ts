import type { Figure } from './figure';

export type Json = string | number | boolean | null | Json[] | { [key: string]: Json };

/** What a person typed or picked, by field name. Nothing in it is trusted until it is parsed. */
export type Inputs = Record<string, unknown>;

export type Display = { bendDisplay: 'fraction' | 'decimal'; fractionDenominator: 8 | 16 };

export type Step = { label: string; value: string; citation?: string };
export type Note = { id: string; level: 'info' | 'warning'; text: string; citation?: string };

/** Field path ("wires.0.count") to a plain message. */
export type Errors = Record<string, string>;

/** The code tables that a result can show its rows of. */
export type ShownTable = 'gec' | 'bondingJumper' | 'egc' | 'ampacityCu' | 'ampacityAl';
export type Lookup = { table: ShownTable; rows: number[] };

/** Another tool, opened with inputs carried over from this answer. */
export type Handoff = { label: string; toolId: string; inputs: Inputs };

export type Answer = {
  values: Record<string, Json>;
  /** The few words shown large. */
  answer: string;
  /** The rest of the headline. */
  detail?: string;
  why: string;
  /** The table or section that the answer rests on. */
  reference: string;
  verdict?: 'caution' | 'fails';
  /** The parts of an answer that is a list, such as marks or the boxes that fit. */
  listing?: { title: string; lines: Step[] };
  figure?: Figure;
  handoff?: Handoff;
};

export type Solved = Answer & {
  ok: true;
  headline: string;
  steps: Step[];
  notes: Note[];
  lookups: Lookup[];
};

export type Outcome = Solved | { ok: false; errors: Errors };
