import { useEffect } from 'react';
import { View } from 'react-native';
import { hideToast, useToast } from '@/hooks/useToast';
import { Button } from './Button';
import { Text } from './Text';
import { layout, useColors } from './theme';

export function Toast() {
  const { toast } = useToast();
  const { ink } = useColors();
  useEffect(() => {
    const timer = toast && setTimeout(hideToast, 5000);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  return (
    <View role="alert" style={[layout.row, layout.cell, { backgroundColor: ink, minHeight: 44 }]}>
      <Text color="surface" style={layout.fill}>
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
  );
}
