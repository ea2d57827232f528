import { router } from 'expo-router';
import { View } from 'react-native';
import { type Calculator, startDraft } from '@/hooks/useCalculator';
import type { Fields } from '@/types/field';
import type { Handoff, Note, Solved } from '@/types/outcome';
import { labelAt } from '@/utils/form/describe';
import { capitalize } from '@/utils/format/words';
import { Diagram } from '../figures/Diagram';
import { Button } from '../ui/Button';
import { Card, Line } from '../ui/Card';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';
import { TableExcerpt } from './TableExcerpt';

export const NO_ANSWER = 'Enter valid inputs';
export const fillOf = ({ verdict }: Solved) => (verdict ? 'cautionFill' : 'answer');

// A draft of its own, so that the other tool's unsaved form is left alone.
function follow({ toolId, inputs }: Handoff) {
  const draft = `linked-${toolId}`;
  startDraft(draft, inputs);
  router.push(`/tool/${toolId}?draft=${draft}`);
}

const noteLines = (notes: Note[], level: Note['level']) =>
  notes
    .filter((note) => note.level === level)
    .map(({ id, text, citation }) => (
      <Line key={id} fill={level === 'warning' ? 'warning' : undefined}>
        <Text>
          {level === 'warning' && '⚠ '}
          {text}
        </Text>
        <Text variant="small">{citation}</Text>
      </Line>
    ));

export function ResultCard({
  fields,
  calculator: { outcome, previous, edition },
  notice,
}: {
  fields: Fields;
  calculator: Calculator;
  notice?: string;
}) {
  if (!outcome.ok)
    return (
      <Card testID="result-card">
        <Line fill="well" style={{ paddingVertical: 16, gap: 4 }}>
          <Text testID="result-headline" aria-live="polite" variant="title">
            {NO_ANSWER}
          </Text>
          {Object.entries(outcome.errors).map(([path, message]) => (
            <Text key={path}>
              {labelAt(fields, path.split('.'))}: {message}
            </Text>
          ))}
        </Line>
      </Card>
    );

  const { answer, detail, why, notes, steps, handoff } = outcome;
  const before = previous?.outcome.ok ? previous.outcome.headline : 'no answer';
  return (
    <Card testID="result-card">
      <Line fill={fillOf(outcome)} style={{ paddingVertical: 14, gap: 4 }}>
        <View testID="result-headline" aria-live="polite">
          <Text variant="answer" color="onAnswer">
            {answer}
          </Text>
          {!!detail && (
            <Text variant="strong" color="onAnswer">
              {capitalize(detail)}
            </Text>
          )}
        </View>
        <Text color="onAnswer">{why}</Text>
      </Line>
      {previous && (
        <Line fill="tint">
          <Text>
            Edition changed.{' '}
            {before === outcome.headline
              ? 'The answer is the same.'
              : `Under ${previous.edition}: ${before}.`}
          </Text>
        </Line>
      )}
      {!!notice && (
        <Line fill="warning">
          <Text>{notice}</Text>
        </Line>
      )}
      {noteLines(notes, 'warning')}
      {outcome.figure && <Diagram figure={outcome.figure} />}
      {steps.map(({ label, value, citation }, index) => (
        <Line key={index} style={[layout.row, { alignItems: 'flex-start' }]}>
          <View style={layout.fill}>
            <Text>{label}</Text>
            <Text variant="small">{citation}</Text>
          </View>
          <Text variant="label">{value}</Text>
        </Line>
      ))}
      {outcome.lookups.map((lookup) => (
        <TableExcerpt key={lookup.table} lookup={lookup} edition={edition} />
      ))}
      {noteLines(notes, 'info')}
      {handoff && (
        <Line>
          <Button look="link" label={handoff.label} onPress={() => follow(handoff)} />
        </Line>
      )}
      <Line>
        <Text variant="small">{outcome.reference}</Text>
      </Line>
    </Card>
  );
}
