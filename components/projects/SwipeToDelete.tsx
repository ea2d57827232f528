import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';

type Props = { onDelete: () => void; onSwiping: (isSwiping: boolean) => void; children: ReactNode };

const styles = StyleSheet.create({
  underneath: { width: 96, alignItems: 'center', justifyContent: 'center' },
});

export function SwipeToDelete({ onDelete, onSwiping, children }: Props) {
  const { failFill, surface } = useColors();
  // The gesture costs more to mount than the row, so the row is painted first.
  if (!useAfterPaint(true)) return children;
  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: surface }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.underneath, { backgroundColor: failFill }]}>
          <Text variant="strong" color="onAnswer">
            Delete
          </Text>
        </View>
      )}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableWillOpen={onDelete}
      onSwipeableOpen={(_direction, swipeable) => swipeable.close()}
    >
      {children}
    </Swipeable>
  );
}
