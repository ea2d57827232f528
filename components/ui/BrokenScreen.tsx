import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { reportCrash } from '@/hooks/useSettings';
import { Button } from './Button';
import { Message } from './Screen';

/** Stands in for one screen that threw, so that the rest of the app keeps working. */
export function BrokenScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportCrash(error), [error]);
  return (
    <Message
      title="Something went wrong"
      text="This screen could not be shown. Your saved work is safe, and the other tools still work."
    >
      <Button label="Try again" onPress={retry} />
    </Message>
  );
}
