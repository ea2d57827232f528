import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { hideToast, useToast } from '@/hooks/useToast';
import { Button } from './Button';
import { Text } from './Text';
import { layout, useColors } from './theme';

const SHOWN_MS = 6000;

const styles = StyleSheet.create({
  // Above the action and answer bars, so that nothing moves under a finger.
  floating: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: 124,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 520,
    minHeight: 48,
    borderRadius: 10,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, pointerEvents: 'none' },
});

export function Toast({ isInSheet = false }) {
  const { toast, openSheets } = useToast();
  const { ink } = useColors();
  useEffect(() => {
    const timer = toast && setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast || isInSheet !== openSheets > 0) return null;
  return (
    <View style={isInSheet ? layout.cell : styles.floating}>
      <View role="alert" style={[layout.row, layout.cell, styles.toast, { backgroundColor: ink }]}>
        <Text color="surface" style={styles.message}>
          {toast.message}
        </Text>
        {toast.undo && (
          <Button
            label="Undo"
            onPress={() => {
              toast.undo?.();
              hideToast();
            }}
          />
        )}
      </View>
    </View>
  );
}
