import { router } from 'expo-router';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { linkedKey, setDraft } from '@/hooks/useDrafts';
import type { Handoff, Note, Solved, Step } from '@/types/outcome';
import type { Edition } from '@/utils/code/editions/years';
import { Diagram } from '../figures/Diagram';
import { Button } from '../ui/Button';
import { Line } from '../ui/Card';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';
import { TableExcerpt } from './TableExcerpt';

const LISTED_AT_FIRST = 10;

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 8 },
  value: { maxWidth: '45%', textAlign: 'right' },
});

// A draft of its own, so that the other tool's unsaved form is left alone.
function follow({ toolId, inputs }: Handoff, edition?: Edition) {
  const draft = linkedKey(toolId);
  setDraft(draft, { inputs, touched: [], edition });
  router.push(`/tool/${toolId}?draft=${draft}`);
}

const StepLine = memo(function StepLine({ label, value, citation }: Step) {
  return (
    <Line style={styles.step}>
      <View style={layout.fill}>
        <Text>{label}</Text>
        {!!citation && <Text variant="small">{citation}</Text>}
      </View>
      <Text variant="label" style={styles.value}>
        {value}
      </Text>
    </Line>
  );
});

const NoteLine = memo(function NoteLine({ level, text, citation }: Note) {
  return (
    <Line fill={level === 'warning' ? 'warning' : undefined}>
      <Text>{level === 'warning' ? `⚠ ${text}` : text}</Text>
      {!!citation && <Text variant="small">{citation}</Text>}
    </Line>
  );
});

const Heading = ({ text }: { text: string }) => (
  <Line fill="ground">
    <Text variant="label" color="muted">
      {text}
    </Text>
  </Line>
);

function Listing({ title, lines }: NonNullable<Solved['listing']>) {
  const [showsAll, setShowsAll] = useState(false);
  const isCut = !showsAll && lines.length > LISTED_AT_FIRST;
  return (
    <>
      <Heading text={title} />
      {(isCut ? lines.slice(0, LISTED_AT_FIRST / 2) : lines).map((line, index) => (
        <StepLine key={index} {...line} />
      ))}
      {isCut && (
        <Button look="link" label={`Show all ${lines.length}`} onPress={() => setShowsAll(true)} />
      )}
      <Heading text="The work" />
    </>
  );
}

type Props = { outcome: Solved; edition: Edition; ownEdition?: Edition };

/** Everything under the headline. `ownEdition` is set where the default edition does not rule. */
export const Work = memo(function Work({ outcome, edition, ownEdition }: Props) {
  const { notes, figure, listing, steps, lookups, handoff, reference } = outcome;
  const notesAt = (level: Note['level']) =>
    notes
      .filter((note) => note.level === level)
      .map((note) => <NoteLine key={note.id} {...note} />);
  return (
    <>
      {notesAt('warning')}
      {handoff && (
        <Line>
          <Button
            look="link"
            label={`${handoff.label} ›`}
            onPress={() => follow(handoff, ownEdition)}
          />
        </Line>
      )}
      {figure && <Diagram figure={figure} />}
      {listing && <Listing {...listing} />}
      {steps.map((step, index) => (
        <StepLine key={index} {...step} />
      ))}
      {lookups.map((lookup) => (
        <TableExcerpt key={lookup.table} lookup={lookup} edition={edition} />
      ))}
      {notesAt('info')}
      <Line>
        <Text variant="small">{reference}</Text>
      </Line>
    </>
  );
});
