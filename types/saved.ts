import type { Inputs } from './outcome';

export type Project = { id: string; name: string; createdAt: string; updatedAt: string };

/** `toolId` and `codeEdition` are plain strings: another release may have written them. */
export type SavedCalc = Project & {
  projectId: string;
  toolId: string;
  codeEdition: string;
  inputs: Inputs;
  resultSummary: string;
};
