import type { Inputs } from './outcome';
import type { Unit } from './unit';

/** A setting of a field that may depend on the answers beside it. */
export type Derived<T> = T | ((siblings: Inputs) => T);

export type FieldOptions<T> = {
  /** One short line under the control. */
  help?: Derived<string>;
  default?: Derived<T>;
  optional?: Derived<boolean>;
  /** What an optional field means when left blank, such as "Auto". */
  blankLabel?: string;
  /** A word that callers may pass for blank. */
  blankWord?: string;
  /** While false, the field is hidden and reads as its default, whatever was typed in it. */
  when?: (siblings: Inputs) => boolean;
  /** Folds under "More options". */
  more?: boolean;
  /** Takes a line to itself. */
  wide?: boolean;
  /** The step that it is on, in a form that comes in steps. */
  page?: string;
  /** The setting that a new form starts it from. */
  setting?: 'tempUnit' | 'ambientDefault';
  /** Other answers to rewrite when the user changes this one. */
  carry?: (next: unknown, siblings: Inputs) => Inputs;
};

export type NumberOptions = FieldOptions<number> & {
  /** Without it, the number must be over 0. */
  min?: number;
  max?: number;
  /** Values offered as keys under the field. */
  presets?: readonly number[];
};

export type OptionValue = string | number;
export type Option<T extends OptionValue = OptionValue> = {
  value: T;
  label: string;
  /** What a picker's grid shows, under the heading of its `group`. */
  short?: string;
  group?: string;
  help?: string;
};

export type ChoiceOptions<T> = FieldOptions<T> & {
  /** Why this option will not do with the other answers. Pickers leave such options out. */
  rejects?: (value: T, siblings: Inputs) => string | undefined;
};

export type RowsOptions = Pick<FieldOptions<never>, 'when' | 'more' | 'page'> & {
  help?: string;
  /** What one row is called: "wire". */
  noun: string;
  min?: number;
  max?: number;
  /** Blank rows shown before anything is entered. Defaults to `min`. */
  starters?: number;
  /** Buttons that each add a ready-made row. */
  quickAdd?: readonly { label: string; row: (rows: Inputs[]) => Inputs }[];
  /** Spreads the list, and its buttons, over the steps of a form. */
  pageOf?: (row: Inputs) => string;
  nameOf?: (rows: Inputs[], index: number) => string;
  /** With this, a row folds to its name and a line about it. */
  summaryOf?: (row: Inputs, earlierNames: string[]) => string;
};

type Labelled = { label: string };

export type NumberField = Labelled &
  NumberOptions & { kind: 'number'; unit: Derived<Unit>; whole?: boolean };
export type ChoiceField = Labelled &
  FieldOptions<OptionValue> & {
    kind: 'choice';
    options: readonly Option[];
    rejects?(value: OptionValue, siblings: Inputs): string | undefined;
  };
export type ToggleField = Labelled & FieldOptions<boolean> & { kind: 'toggle' };
export type TextField = Labelled & FieldOptions<string> & { kind: 'text' };
/** Points at a row above its own, by index. */
export type EarlierRowField = Labelled & FieldOptions<number> & { kind: 'earlier-row' };
export type RowsField = Labelled & RowsOptions & { kind: 'rows'; row: Fields };

export type ScalarField = NumberField | ChoiceField | ToggleField | TextField | EarlierRowField;

/** The form, the parser and the shared text each switch on `kind`. */
export type Field = ScalarField | RowsField;
export interface Fields {
  [name: string]: Field;
}
