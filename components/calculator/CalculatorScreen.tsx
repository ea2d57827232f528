import { useMemo, useState } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { CalculatorContext, openCalculator, type Opened } from '@/hooks/useCalculator';
import { useFormScroller } from '@/hooks/useFormScroller';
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

const SIDE_BY_SIDE_WIDTH = 1100;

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
  const form = useFormScroller();
  const beside = useFormScroller({ hasFields: false });
  const { isAnswerHidden, toAnswer } = isSideBySide ? beside : form;
  const hasBar = isKeypadUp || isAnswerHidden;
  const [barHeight, setBarHeight] = useState(0);
  // The page takes up the room that the bar leaves, or one scrolled to its end would jump under a finger.
  const page = [layout.page, !hasBar && { paddingBottom: layout.page.padding + barHeight }];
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
            style={layout.scroller}
            contentContainerStyle={page}
            keyboardShouldPersistTaps="handled"
            {...form.scrollProps}
          >
            <View style={layout.stack} onLayout={form.onFormLayout}>
              <ModeSelector />
              <Form onTurnPage={form.toTop} />
              {tool.showsFractions && <BendDisplay />}
            </View>
            {!isSideBySide && result}
          </ScrollView>
          {isSideBySide && (
            <ScrollView
              tabIndex={0}
              {...beside.scrollProps}
              style={layout.scroller}
              contentContainerStyle={page}
            >
              {result}
            </ScrollView>
          )}
        </View>
        {hasBar && (
          <AnswerBar
            onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
            onPress={() => {
              Keyboard.dismiss();
              toAnswer();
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
