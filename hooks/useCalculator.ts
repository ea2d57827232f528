import { createContext, use } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Fields } from '@/types/field';
import type { Errors, Inputs } from '@/types/outcome';
import type { SavedCalc } from '@/types/saved';
import { certain } from '@/utils/arithmetic';
import { calculate } from '@/utils/calculate';
import { type Edition, isEdition } from '@/utils/code/editions/years';
import { isWithin, seededFrom, setAt, valueAt } from '@/utils/form/edit';
import { isInputs, resolve, type Resolved } from '@/utils/form/resolve';
import type { Settings } from '@/utils/storage/settings';
import type { ToolDef } from '@/utils/tools/catalog';
import type { Tool } from '@/utils/tools/define';
import { type Draft, setDraft, useDrafts } from './useDrafts';
import { setDefaultEdition } from './useSettings';
import { showToast } from './useToast';

export type Opened = { def: ToolDef; tool: Tool; draftKey: string; saved?: SavedCalc };

const NO_ERRORS: Errors = {};

function viewOf(draft: Draft, { def, tool }: Opened, settings: Settings) {
  const inputs = tool.adopt?.(draft.inputs) ?? draft.inputs;
  const edition = draft.edition ?? settings.defaultEdition;
  const solve = (under: Edition) => calculate(def.id, under, inputs, settings);
  const outcome = solve(edition);
  const { editedUnder = edition } = draft;
  const groups = new Map<string, Resolved>();
  return {
    draft,
    inputs,
    edition,
    outcome,
    errors: outcome.ok ? NO_ERRORS : outcome.errors,
    previous:
      editedUnder === edition ? undefined : { edition: editedUnder, outcome: solve(editedUnder) },
    /** The answers of the form, or of the row whose paths start with `prefix`. */
    group(fields: Fields, prefix: string) {
      if (!groups.has(prefix)) {
        const own = valueAt(inputs, prefix.split('.').slice(0, -1));
        groups.set(prefix, resolve(fields, isInputs(own) ? own : {}));
      }
      return certain(groups.get(prefix));
    },
  };
}

export type View = ReturnType<typeof viewOf>;

/** One open tool: what follows from its draft, and the ways to change that. */
export function openCalculator(opened: Opened, settings: Settings) {
  const { tool, draftKey, saved } = opened;
  const savedEdition = isEdition(saved?.codeEdition) ? saved.codeEdition : undefined;
  const start: Draft = {
    inputs: saved?.inputs ?? seededFrom(settings, tool.fields),
    touched: [],
    edition: savedEdition,
    editedUnder: savedEdition,
  };

  let last: View | undefined;
  function read(drafts = useDrafts.getState()) {
    const draft = drafts[draftKey] ?? start;
    if (last?.draft !== draft) last = viewOf(draft, opened, settings);
    return last;
  }
  const amend = (changes: Partial<Draft>) => setDraft(draftKey, { ...read().draft, ...changes });
  const touchedOutside = (path: string) =>
    read().draft.touched.filter((other) => !isWithin(other, path));

  return {
    ...opened,
    read,
    /** `carried` holds other top-level answers that change with this one. */
    set(path: string, value: unknown, carried?: Inputs) {
      const { inputs, edition } = read();
      amend({
        inputs: setAt({ ...inputs, ...carried }, path.split('.'), value),
        touched: [...touchedOutside(path), path],
        editedUnder: edition,
      });
    },
    /** Folding a row leaves its list touched, so that a row around that stays open. */
    setRowOpen: (path: string, isOpen: boolean) =>
      amend({ touched: [...touchedOutside(path), isOpen ? path : path.replace(/\.\d+$/, '')] }),
    setEdition: (edition: Edition) =>
      read().draft.edition ? amend({ edition }) : setDefaultEdition(edition),
    offerUndo(message: string) {
      const before = useDrafts.getState()[draftKey];
      showToast(message, () => setDraft(draftKey, before));
    },
    reset: () => setDraft(draftKey, undefined),
  };
}

export const CalculatorContext = createContext<ReturnType<typeof openCalculator> | null>(null);
export const useCalculator = () => certain(use(CalculatorContext));

/** Re-renders its caller only when what it selects changes, so a key touches little of the screen. */
export function useView<T>(select: (view: View) => T) {
  const { read } = useCalculator();
  return useDrafts(useShallow((drafts) => select(read(drafts))));
}
