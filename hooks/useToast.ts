import { create } from 'zustand';
import { shareText } from '@/utils/platform/share';
import { StorageRefusal } from '@/utils/storage/store';

type Toast = { message: string; undo?: () => void };

export const useToast = create<{ toast?: Toast }>(() => ({}));
export const showToast = (message: string, undo?: () => void) =>
  useToast.setState({ toast: { message, undo } });
export const hideToast = () => useToast.setState({ toast: undefined });

export const showSaveFailure = (error: unknown) =>
  showToast(error instanceof StorageRefusal ? error.message : 'Could not save; try again');

export const share = (text: string) =>
  shareText(text).then(
    (how) => how === 'copied' && showToast('Copied to the clipboard'),
    () => showToast('Could not share; try again'),
  );
