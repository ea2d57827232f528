import type { Display } from './outcome';

export type TempUnit = 'C' | 'F';

export type Settings<Edition extends string> = Display & {
  defaultEdition: Edition;
  tempUnit: TempUnit;
  /** In `tempUnit`. */
  ambientDefault: number;
  crashReports: boolean;
};
