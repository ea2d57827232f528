import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sheetOpened } from '@/hooks/useToast';
import { Button } from './Button';
import { Text } from './Text';
import { layout, useColors, useIsWide } from './theme';
import { Toast } from './Toast';

type Props = {
  title: string;
  onClose: () => void;
  /** A stray tap outside must not close a sheet that holds typed text. */
  holdsText?: boolean;
  /** The content is a list that does its own scrolling. */
  isList?: boolean;
  children: ReactNode;
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: '#0008', alignItems: 'center' },
  sheet: { width: '100%', maxWidth: 520, maxHeight: '88%', borderRadius: 16, overflow: 'hidden' },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});

export function Sheet({ title, onClose, holdsText, isList, children }: Props) {
  const { surface } = useColors();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  useEffect(() => sheetOpened(), []);
  return (
    <Modal
      transparent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { justifyContent: isWide ? 'center' : 'flex-end' }]}
      >
        <View
          style={[
            styles.sheet,
            !isWide && styles.docked,
            { backgroundColor: surface, paddingBottom: bottom },
          ]}
        >
          <View style={[layout.row, layout.cell]}>
            <Text role="heading" aria-level={2} variant="title" style={layout.fill}>
              {title}
            </Text>
            <Button look="link" label="Close" onPress={onClose} />
          </View>
          <Toast isInSheet />
          {isList ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={layout.page}
            >
              {children}
            </ScrollView>
          )}
        </View>
        {!holdsText && (
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={[StyleSheet.absoluteFill, { zIndex: -1 }]}
            onPress={onClose}
          />
        )}
      </KeyboardAvoidingView>
    </Modal>
  );
}
