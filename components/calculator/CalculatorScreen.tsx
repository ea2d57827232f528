import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useCalculator } from '@/hooks/useCalculator';
import { share } from '@/hooks/useToast';
import type { SavedCalc } from '@/types/saved';
import { describeInputs } from '@/utils/form/describe';
import { withDefaults } from '@/utils/form/edit';
import { summaryText } from '@/utils/format/summary';
import { joined } from '@/utils/format/words';
import type { ToolDef } from '@/utils/tools/catalog';
import type { Tool } from '@/utils/tools/define';
import { Form } from '../fields/Form';
import { SaveSheet } from '../projects/SaveSheet';
import { Button, Tap } from '../ui/Button';
import { Line } from '../ui/Card';
import { EditionChip } from '../ui/EditionChip';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { layout, useIsWide } from '../ui/theme';
import { fillOf, NO_ANSWER, ResultCard } from './ResultCard';

const HEADLINE_HEIGHT = 90;
const SIDE_BY_SIDE_WIDTH = 1100;

export function CalculatorScreen({
  def,
  tool,
  draftKey,
  saved,
}: {
  def: ToolDef;
  tool: Tool;
  draftKey: string;
  saved?: SavedCalc;
}) {
  const calculator = useCalculator(def.id, draftKey, saved);
  const { inputs, outcome, edition, isAsSaved } = calculator;
  const isWide = useIsWide();
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const [isSaving, setSaving] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const [view, setView] = useState({ top: 0, height: 0, cardTop: 0 });
  const measured = (patch: Partial<typeof view>) => setView((old) => ({ ...old, ...patch }));
  const isAnswerHidden =
    !isSideBySide &&
    view.height > 0 &&
    (view.cardTop + HEADLINE_HEIGHT > view.top + view.height ||
      view.cardTop + HEADLINE_HEIGHT / 2 < view.top);

  const disagrees = isAsSaved && outcome.ok && outcome.headline !== saved?.resultSummary;
  const notice =
    saved &&
    joined([
      !isAsSaved && `Changed since it was saved as: ${saved.resultSummary}.`,
      disagrees && `This answer differs from the one saved: ${saved.resultSummary}.`,
    ]);
  const card = <ResultCard fields={tool.fields} calculator={calculator} notice={notice} />;
  const action = { flexGrow: isWide ? 0 : 1, minWidth: isWide ? 128 : 80 };
  return (
    <Screen
      title={saved?.name ?? def.title}
      hasBack={!isWide || draftKey !== def.id}
      action={
        (!isWide || saved) && <EditionChip edition={edition} onChange={calculator.setEdition} />
      }
    >
      <View style={{ flex: 1, flexDirection: 'row' }}>
        <ScrollView
          ref={scroller}
          style={layout.fill}
          contentContainerStyle={layout.page}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={100}
          onLayout={({ nativeEvent }) => measured({ height: nativeEvent.layout.height })}
          onScroll={({ nativeEvent }) => measured({ top: nativeEvent.contentOffset.y })}
        >
          <View onLayout={({ nativeEvent }) => measured({ cardTop: nativeEvent.layout.height })}>
            <Form
              fields={tool.fields}
              inputs={inputs}
              calculator={calculator}
              moreHint={tool.moreHint}
            />
          </View>
          {!isSideBySide && card}
        </ScrollView>
        {isSideBySide && (
          <ScrollView tabIndex={0} style={layout.fill} contentContainerStyle={layout.page}>
            {card}
          </ScrollView>
        )}
      </View>
      {isAnswerHidden && (
        <Tap onPress={() => scroller.current?.scrollTo({ y: view.cardTop })}>
          <Line
            fill={outcome.ok ? fillOf(outcome) : 'well'}
            style={{ minHeight: 48, justifyContent: 'center' }}
          >
            <Text variant="strong" color={outcome.ok ? 'onAnswer' : 'ink'} numberOfLines={2}>
              {outcome.ok ? outcome.headline : NO_ANSWER}
            </Text>
          </Line>
        </Tap>
      )}
      <Line fill="surface" style={[layout.row, { justifyContent: 'flex-end' }]}>
        <Button label="Reset" style={action} onPress={calculator.reset} />
        <Button
          label="Share"
          style={action}
          disabled={!outcome.ok}
          onPress={() =>
            outcome.ok &&
            share(
              summaryText(
                joined([saved?.name, def.title], ': '),
                edition,
                describeInputs(tool.fields, inputs),
                outcome,
              ),
            )
          }
        />
        <Button
          label="Save"
          look="primary"
          style={action}
          disabled={!outcome.ok}
          onPress={() => setSaving(true)}
        />
      </Line>
      {isSaving && outcome.ok && (
        <SaveSheet
          onClose={() => setSaving(false)}
          calc={{
            toolId: def.id,
            codeEdition: edition,
            inputs: withDefaults(tool.fields, inputs),
            resultSummary: outcome.headline,
          }}
        />
      )}
    </Screen>
  );
}
