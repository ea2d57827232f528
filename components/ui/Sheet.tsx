import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Text } from './Text';
import { layout, useColors, useIsWide } from './theme';
import { Toast } from './Toast';

export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}) {
  const { surface } = useColors();
  const { bottom } = useSafeAreaInsets();
  const justifyContent = useIsWide() ? 'center' : 'flex-end';
  return (
    <Modal
      transparent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, backgroundColor: '#0008', alignItems: 'center', justifyContent }}
      >
        <View
          style={{
            backgroundColor: surface,
            width: '100%',
            maxWidth: 520,
            maxHeight: '88%',
            borderRadius: 16,
            overflow: 'hidden',
            paddingBottom: bottom,
          }}
        >
          <View style={[layout.row, layout.cell]}>
            <Text role="heading" variant="title" style={layout.fill}>
              {title}
            </Text>
            <Button look="link" label="Close" onPress={onClose} />
          </View>
          <Toast />
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.page}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
