import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useCalculator, useView } from '@/hooks/useCalculator';
import { differsFrom } from '@/hooks/useDrafts';
import type { SavedCalc } from '@/types/saved';
import { disagreement, stillAgrees } from '@/utils/summary';
import { Card, Line } from '../ui/Card';
import { Text } from '../ui/Text';
import { Headline } from './Headline';
import { Work } from './Work';

function EditionNotice() {
  const text = useView(({ previous, outcome }) => {
    if (!previous) return undefined;
    const before = previous.outcome.ok ? previous.outcome.headline : 'no answer';
    const isSame = outcome.ok && before === outcome.headline;
    return `Edition changed. ${isSame ? 'The answer is the same.' : `Under ${previous.edition}: ${before}.`}`;
  });
  return (
    text && (
      <Line fill="tint">
        <Text>{text}</Text>
      </Line>
    )
  );
}

function SavedNotice({ saved }: { saved: SavedCalc }) {
  const { def } = useCalculator();
  const isChanged = useView(({ draft }) => def.id !== saved.toolId || differsFrom(saved, draft));
  const agrees = useMemo(() => stillAgrees(saved), [saved]);
  if (!isChanged && agrees) return null;
  return (
    <Line fill="warning">
      <Text>
        {isChanged ? `Changed since it was saved as: ${saved.resultSummary}.` : disagreement(saved)}
      </Text>
    </Line>
  );
}

/** The work follows the headline by a moment, so that a key paints its answer first. */
function DeferredWork() {
  const current = useView(({ outcome, edition, draft }) => ({
    outcome,
    edition,
    ownEdition: draft.edition,
  }));
  const shown = useAfterPaint(current);
  return (
    <View testID="result-work" aria-busy={shown !== current}>
      {current.outcome.ok && shown?.outcome.ok && <Work {...shown} outcome={shown.outcome} />}
    </View>
  );
}

export const ResultCard = memo(function ResultCard() {
  const { saved } = useCalculator();
  return (
    <Card testID="result-card">
      <Headline />
      <EditionNotice />
      {saved && <SavedNotice saved={saved} />}
      <DeferredWork />
    </Card>
  );
});
