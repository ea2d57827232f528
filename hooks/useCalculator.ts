import isEqual from 'lodash.isequal';
import { useMemo } from 'react';
import { create } from 'zustand';
import type { Inputs } from '@/types/outcome';
import type { SavedCalc } from '@/types/saved';
import { calculate } from '@/utils/calculate';
import { type Edition, isEdition } from '@/utils/code/editions/years';
import { setAt } from '@/utils/form/edit';
import { setDefaultEdition, useSettings } from './useSettings';
import { showToast } from './useToast';

/** `edition` is set only on a reopened calculation; `editedUnder` is the edition at the last edit. */
type Draft = { inputs: Inputs; touched: string[]; edition?: Edition; editedUnder?: Edition };

const useDrafts = create<Record<string, Draft>>(() => ({}));

export const startDraft = (key: string, inputs: Inputs) =>
  useDrafts.setState({ [key]: { inputs, touched: [] } });

/** Each tool, and each reopened calculation, has its own draft, so opening one discards no other. */
export function useCalculator(toolId: string, key: string, saved?: SavedCalc) {
  const defaultEdition = useSettings((settings) => settings.defaultEdition);
  const start = useMemo((): Draft => {
    const edition = isEdition(saved?.codeEdition) ? saved.codeEdition : undefined;
    return { inputs: saved?.inputs ?? {}, touched: [], edition, editedUnder: edition };
  }, [saved]);
  const draft = useDrafts((drafts) => drafts[key]) ?? start;
  const { inputs, editedUnder } = draft;
  const edition = draft.edition ?? defaultEdition;
  const outcome = useMemo(() => calculate(toolId, edition, inputs), [toolId, edition, inputs]);
  const change = (patch: (draft: Draft) => Partial<Draft>) =>
    useDrafts.setState(({ [key]: current = start }) => ({
      [key]: { ...current, ...patch(current) },
    }));

  const isAsSaved = saved?.codeEdition === edition && isEqual(saved.inputs, inputs);
  return {
    inputs,
    edition,
    outcome,
    isAsSaved,
    touched: draft.touched,
    previous:
      editedUnder && editedUnder !== edition
        ? { edition: editedUnder, outcome: calculate(toolId, editedUnder, inputs) }
        : undefined,
    setEdition: (next: Edition) =>
      saved ? change(() => ({ edition: next })) : setDefaultEdition(next),
    set: (path: string, value: unknown) =>
      change((current) => ({
        inputs: setAt(current.inputs, path.split('.'), value),
        touched: [...new Set([...current.touched, path])],
        editedUnder: edition,
      })),
    reset() {
      change(() => start);
      showToast('Form reset', () => change(() => draft));
    },
  };
}

export type Calculator = ReturnType<typeof useCalculator>;
