import { useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, ScrollView } from 'react-native';
import { revealFocusedField } from './useKeypad';

/** How far down the result card its answer ends. */
const ANSWER_DEPTH = 76;

/** Follows a scroller that holds a form, the result or both, setting state only when the answer enters or leaves the view. */
export function useFormScroller({ hasFields = true } = {}) {
  const scroller = useRef<ScrollView>(null);
  const measures = useRef({ top: 0, height: 0, formHeight: 0 });
  const [isAnswerHidden, setAnswerHidden] = useState(false);

  const handlers = useMemo(() => {
    function measured(changes: Partial<typeof measures.current>) {
      const { top, height, formHeight } = Object.assign(measures.current, changes);
      const depth = formHeight + ANSWER_DEPTH - top;
      setAnswerHidden(height > 0 && (depth > height || depth < ANSWER_DEPTH / 2));
    }
    return {
      scrollProps: {
        ref: scroller,
        scrollEventThrottle: 100,
        onScroll: ({ nativeEvent }: { nativeEvent: NativeScrollEvent }) =>
          measured({ top: nativeEvent.contentOffset.y }),
        onLayout({ nativeEvent }: LayoutChangeEvent) {
          measured({ height: nativeEvent.layout.height });
          if (hasFields) revealFocusedField(scroller.current, measures.current.top);
        },
      },
      onFormLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        measured({ formHeight: nativeEvent.layout.height }),
      toTop: () => scroller.current?.scrollTo({ y: 0, animated: false }),
      toAnswer: () => scroller.current?.scrollTo({ y: measures.current.formHeight }),
    };
  }, [hasFields]);
  return { isAnswerHidden, ...handlers };
}
