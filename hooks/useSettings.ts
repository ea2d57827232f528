import { create } from 'zustand';
import { type Edition, EDITIONS, isEdition } from '@/utils/code/editions/years';
import { read, update } from '@/utils/storage/store';
import { showSaveFailure } from './useToast';

export const useSettings = create<{ defaultEdition: Edition }>(() => ({
  defaultEdition: EDITIONS[0],
}));

export const loadSettings = () =>
  read('settings').then(
    ({ value: { defaultEdition } }) =>
      isEdition(defaultEdition) && useSettings.setState({ defaultEdition }),
    showSaveFailure,
  );

/** Takes effect at once, so that the calculators work even when storage does not. */
export function setDefaultEdition(defaultEdition: Edition) {
  useSettings.setState({ defaultEdition });
  update('settings', (stored) => ({ ...stored, defaultEdition })).catch(showSaveFailure);
}
