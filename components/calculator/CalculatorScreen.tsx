import { useCallback, useMemo, useRef, useState } from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  useWindowDimensions,
  View,
} from 'react-native';
import { CalculatorContext, openCalculator, type Opened } from '@/hooks/useCalculator';
import { useIsKeypadUp } from '@/hooks/useKeypad';
import { useSettings } from '@/hooks/useSettings';
import { Form } from '../fields/Form';
import { BendDisplay } from '../settings/BendDisplay';
import { Screen } from '../ui/Screen';
import { layout, useIsWide } from '../ui/theme';
import { Actions } from './Actions';
import { CalculatorEdition, ModeSelector, Tips } from './extras';
import { AnswerBar } from './Headline';
import { ResultCard } from './ResultCard';

/** How far down the card its answer ends. */
const ANSWER_DEPTH = 76;
const SIDE_BY_SIDE_WIDTH = 1100;

/** Follows the card's scroller, setting state only when the answer enters or leaves the view. */
function useAnswerInView() {
  const measures = useRef({ top: 0, height: 0, cardTop: 0 });
  const [isHidden, setHidden] = useState(false);
  function measured(changes: Partial<typeof measures.current>) {
    const { top, height, cardTop } = Object.assign(measures.current, changes);
    const depth = cardTop + ANSWER_DEPTH - top;
    setHidden(height > 0 && (depth > height || depth < ANSWER_DEPTH / 2));
  }
  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 100,
    onLayout: ({ nativeEvent }) => measured({ height: nativeEvent.layout.height }),
    onScroll: ({ nativeEvent }) => measured({ top: nativeEvent.contentOffset.y }),
  };
  return { isHidden, scrollProps, measured, cardTop: () => measures.current.cardTop };
}

export function CalculatorScreen({
  def,
  tool,
  draftKey,
  saved,
  isLinked,
}: Opened & { isLinked?: boolean }) {
  const settings = useSettings();
  const calculator = useMemo(
    () => openCalculator({ def, tool, draftKey, saved }, settings),
    [def, tool, draftKey, saved, settings],
  );
  const isWide = useIsWide();
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const isKeypadUp = useIsKeypadUp();
  const scroller = useRef<ScrollView>(null);
  const toTop = useCallback(() => scroller.current?.scrollTo({ y: 0, animated: false }), []);
  const answer = useAnswerInView();
  const result = (
    <>
      <ResultCard />
      <Tips />
    </>
  );

  return (
    <CalculatorContext value={calculator}>
      <Screen
        title={saved?.name ?? def.title}
        hasBack={!isWide || !!saved || isLinked}
        action={<CalculatorEdition isBesideList={isWide} />}
      >
        <View style={{ flex: 1, flexDirection: 'row' }}>
          <ScrollView
            ref={scroller}
            style={layout.scroller}
            contentContainerStyle={layout.page}
            keyboardShouldPersistTaps="handled"
            {...answer.scrollProps}
          >
            <View
              style={layout.stack}
              onLayout={({ nativeEvent }) =>
                answer.measured({ cardTop: nativeEvent.layout.height })
              }
            >
              <ModeSelector />
              <Form onTurnPage={toTop} />
              {tool.showsFractions && <BendDisplay />}
            </View>
            {!isSideBySide && result}
          </ScrollView>
          {isSideBySide && (
            <ScrollView tabIndex={0} style={layout.scroller} contentContainerStyle={layout.page}>
              {result}
            </ScrollView>
          )}
        </View>
        {(isKeypadUp || (answer.isHidden && !isSideBySide)) && (
          <AnswerBar
            onPress={() => {
              Keyboard.dismiss();
              if (!isSideBySide) scroller.current?.scrollTo({ y: answer.cardTop() });
            }}
          />
        )}
        {/* Hidden, not removed: the save sheet lives here, and raises the keypad itself. */}
        <View style={isKeypadUp && { height: 0, overflow: 'hidden' }}>
          <Actions />
        </View>
      </Screen>
    </CalculatorContext>
  );
}
