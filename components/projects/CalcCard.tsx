import { router } from 'expo-router';
import { memo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { differsFrom, savedKey, useDrafts } from '@/hooks/useDrafts';
import type { SavedCalc } from '@/types/saved';
import { joined } from '@/utils/format/words';
import { findToolDef } from '@/utils/tools/catalog';
import { Button, Tap } from '../ui/Button';
import { Card, Line } from '../ui/Card';
import { Text } from '../ui/Text';
import { layout, textRoom } from '../ui/theme';
import { dateOf } from './RecordList';
import { SwipeToDelete } from './SwipeToDelete';

export type CalcAction = { kind: 'rename' | 'delete'; calc: SavedCalc };

const styles = StyleSheet.create({
  footer: { paddingVertical: 0, flexWrap: 'wrap', columnGap: 16, rowGap: 0 },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(120) },
});

type Props = { calc: SavedCalc; onAction: (action: CalcAction) => void };

export const CalcCard = memo(function CalcCard({ calc, onAction }: Props) {
  const isEdited = useDrafts((drafts) => differsFrom(calc, drafts[savedKey(calc.id)]));
  // A mouse that drags the card also clicks it.
  const isSwiping = useRef(false);
  const { id, name, toolId, codeEdition, resultSummary } = calc;
  return (
    <Card>
      <SwipeToDelete
        onDelete={() => onAction({ kind: 'delete', calc })}
        onSwiping={(now) => (isSwiping.current = now)}
      >
        <Tap
          style={layout.cell}
          onPress={() =>
            !isSwiping.current &&
            router.push({ pathname: '/tool/[id]', params: { id: toolId || 'unknown', calc: id } })
          }
        >
          <Text variant="strong">{name}</Text>
          <Text>{resultSummary}</Text>
          <Text variant="small">
            {joined([findToolDef(toolId)?.title, `NEC ${codeEdition}`], ' · ')}
          </Text>
        </Tap>
        <Line style={[layout.row, styles.footer]}>
          <Text variant="small" color={isEdited ? 'danger' : undefined} style={styles.facts}>
            {isEdited ? 'Unsaved changes' : dateOf(calc)}
          </Text>
          <Button
            look="link"
            label="Rename"
            aria-label={`Rename ${name}`}
            onPress={() => onAction({ kind: 'rename', calc })}
          />
          <Button
            look="dangerLink"
            label="Delete"
            aria-label={`Delete ${name}`}
            onPress={() => onAction({ kind: 'delete', calc })}
          />
        </Line>
      </SwipeToDelete>
    </Card>
  );
});
