import type { TempUnit } from '@/types/settings';
import { roundHalfUp } from '@/utils/arithmetic';

/** Keeps enough decimals that a figure switched back comes out as it was typed. */
export const convertedTo = (unit: TempUnit, degrees: number) =>
  unit === 'F'
    ? roundHalfUp((degrees * 1.8 + 32) * 10) / 10
    : roundHalfUp(((degrees - 32) / 1.8) * 100) / 100;

/** What the ampacity table assumes. */
export const USUAL_AMBIENT = { C: 30, F: 86 };
