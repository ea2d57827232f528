import isEqual from 'lodash.isequal';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Inputs } from '@/types/outcome';
import type { SavedCalc } from '@/types/saved';
import type { Edition } from '@/utils/code/editions/years';
import { draftStorage } from '@/utils/storage/drafts';

export type Draft = {
  inputs: Inputs;
  /** The paths that were edited. Blanks there are errors, and the rows around them stay open. */
  touched: string[];
  /** Set on a reopened calculation, and on a tool linked from one. Other drafts follow the default edition. */
  edition?: Edition;
  /** The edition at the last edit. */
  editedUnder?: Edition;
};

type Drafts = Record<string, Draft | undefined>;

/** Each tool family and each reopened calculation has its own, so opening one discards no other. */
export const useDrafts = create<Drafts>()(
  persist((): Drafts => ({}), { name: 'drafts', storage: draftStorage<Drafts>() }),
);

export const setDraft = (key: string, draft: Draft | undefined) =>
  useDrafts.setState({ [key]: draft });

export const savedKey = (calcId: string) => `saved-${calcId}`;
export const linkedKey = (toolId: string) => `linked-${toolId}`;

export const differsFrom = (saved: SavedCalc, draft: Draft | undefined) =>
  draft !== undefined &&
  (draft.edition !== saved.codeEdition || !isEqual(draft.inputs, saved.inputs));
