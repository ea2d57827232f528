import { create } from 'zustand';
import type { Edition } from '@/utils/code/editions/years';
import { crashReporter } from '@/utils/platform/crashReporter';
import { onOutsideChange } from '@/utils/storage/lock';
import { readSettings, type Settings, settingsIn, writeSettings } from '@/utils/storage/settings';
import { showSaveFailure } from './useToast';

export const useSettings = create(() => settingsIn({}));

function publish(settings: Settings) {
  // A new object would make every open calculator start over.
  if (JSON.stringify(settings) !== JSON.stringify(useSettings.getState()))
    useSettings.setState(settings);
}

export const loadSettings = () => readSettings().then(publish, showSaveFailure);
onOutsideChange(loadSettings);

/** Takes effect at once, so that the calculators work even when storage does not. */
export function changeSettings(changes: Partial<Settings>) {
  useSettings.setState(changes);
  writeSettings(changes).catch(showSaveFailure);
}

export const setDefaultEdition = (defaultEdition: Edition) => changeSettings({ defaultEdition });

export function reportCrash(error: unknown) {
  if (useSettings.getState().crashReports) crashReporter.record(error);
}
