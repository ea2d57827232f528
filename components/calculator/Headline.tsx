import { memo, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useCalculator, useView, type View as DraftView } from '@/hooks/useCalculator';
import { labelAt } from '@/utils/form/describe';
import { capitalize } from '@/utils/format/words';
import { Tap, type TapProps } from '../ui/Button';
import { Line } from '../ui/Card';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';

const NO_ANSWER = 'Enter valid inputs';
const FILLS = { caution: 'cautionFill', fails: 'failFill' } as const;
const MOST_PROBLEMS = 6;
/** A longer headline is cut back to its answer: an ellipsis could split a number. */
const LONGEST_IN_BAR = 80;

const styles = StyleSheet.create({
  head: { paddingVertical: 12, gap: 4 },
  bar: { minHeight: 48 },
});

const lookOf = ({ outcome }: DraftView) =>
  outcome.ok
    ? ({
        fill: outcome.verdict ? FILLS[outcome.verdict] : 'answer',
        ink: 'onAnswer',
        headline: outcome.headline,
        answer: outcome.answer,
      } as const)
    : ({ fill: 'well', ink: 'ink', headline: NO_ANSWER, answer: undefined } as const);

/** The top of the result card: the answer, or what is still needed for one. */
export const Headline = memo(function Headline() {
  const { def, tool } = useCalculator();
  const { fill, ink, headline, answer, detail, why } = useView((view) => {
    const { outcome, inputs, errors } = view;
    if (outcome.ok) return { ...lookOf(view), detail: outcome.detail, why: outcome.why };
    const problems = Object.entries(errors)
      .slice(0, MOST_PROBLEMS)
      .map(([path, message]) => `${labelAt(tool.fields, inputs, path.split('.'))}: ${message}`);
    return { ...lookOf(view), detail: undefined, why: problems.join('\n') };
  });
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(headline);
  }, [headline]);
  return (
    <Line fill={fill} style={styles.head}>
      <Text variant="small" color={ink}>
        {def.title}
      </Text>
      <View testID="result-headline" aria-live="polite">
        <Text variant={answer ? 'answer' : 'title'} color={ink}>
          {answer ?? headline}
        </Text>
        {!!detail && (
          <Text variant="strong" color={ink}>
            {capitalize(detail)}
          </Text>
        )}
      </View>
      <Text color={ink}>{why}</Text>
    </Line>
  );
});

function BarLine() {
  const { fill, ink, headline, answer } = useView(lookOf);
  const warnings = useView(({ outcome }) =>
    outcome.ok ? outcome.notes.filter(({ level }) => level === 'warning').length : 0,
  );
  return (
    <Line fill={fill} style={[layout.row, styles.bar]}>
      <Text variant="strong" color={ink} style={layout.fill}>
        {headline.length > LONGEST_IN_BAR ? answer : headline}
      </Text>
      {warnings > 0 && <Text variant="label" color={ink}>{`⚠ ${warnings}`}</Text>}
    </Line>
  );
}

/** Carries the headline while the card is out of view. */
export const AnswerBar = (props: Pick<TapProps, 'onPress' | 'onLayout'>) => (
  <Tap testID="answer-bar" {...props}>
    <BarLine />
  </Tap>
);
