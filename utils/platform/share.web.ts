import { Share } from 'react-native';

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) return navigator.clipboard.writeText(message).then(() => 'copied');
  await Share.share({ message }).catch((error: Error) => {
    // Dismissing the sheet is not a failure.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
