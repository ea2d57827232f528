import type { Inputs } from '@/types/outcome';
import type { Settings as SettingsOf } from '@/types/settings';
import { type Edition, EDITIONS } from '@/utils/code/editions/years';
import { USUAL_AMBIENT } from '@/utils/format/temperature';
import { read, transact } from './store';

export type Settings = SettingsOf<Edition>;

const oneOf = <const T>(stored: unknown, allowed: readonly [T, ...T[]]) =>
  allowed.find((value) => value === stored) ?? allowed[0];

/** A setting that is missing or unknown reads as its default, the first listed. */
export function settingsIn(stored: Inputs): Settings {
  const tempUnit = oneOf(stored.tempUnit, ['C', 'F']);
  const { ambientDefault } = stored;
  const hasAmbient = typeof ambientDefault === 'number' && stored.tempUnit === tempUnit;
  return {
    defaultEdition: oneOf(stored.defaultEdition, EDITIONS),
    tempUnit,
    ambientDefault: hasAmbient ? ambientDefault : USUAL_AMBIENT[tempUnit],
    bendDisplay: oneOf(stored.bendDisplay, ['fraction', 'decimal']),
    fractionDenominator: oneOf(stored.fractionDenominator, [16, 8]),
    crashReports: stored.crashReports === true,
  };
}

export const readSettings = async () => settingsIn((await read('settings')).value);

export const writeSettings = (changes: Partial<Settings>) =>
  transact((update) => update('settings', (stored) => ({ ...stored, ...changes })));
