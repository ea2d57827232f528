import { startTransition, useEffect, useState } from 'react';

/**
 * The value as of the last painted frame, and undefined before the first.
 * useDeferredValue would start its render at once, and hold up the frame that it should follow.
 */
export function useAfterPaint<T>(value: T) {
  const [painted, setPainted] = useState<T>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setPainted(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return painted;
}
