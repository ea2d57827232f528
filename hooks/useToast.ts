import { create } from 'zustand';
import { shareText } from '@/utils/platform/share';
import { StorageRefusal } from '@/utils/storage/store';

type Toast = { message: string; undo?: () => void };

/** A sheet covers the screen's toast, so while one is open it shows the toast itself. */
export const useToast = create<{ toast?: Toast; openSheets: number }>(() => ({ openSheets: 0 }));
export function sheetOpened() {
  // An older message would read as the sheet's own.
  useToast.setState(({ openSheets }) => ({ openSheets: openSheets + 1, toast: undefined }));
  return () => useToast.setState(({ openSheets }) => ({ openSheets: openSheets - 1 }));
}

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
