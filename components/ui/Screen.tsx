import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { Tap } from './Button';
import { Text } from './Text';
import { layout, useColors } from './theme';

export function Screen({
  title,
  hasBack,
  action,
  children,
}: {
  title: string;
  hasBack?: boolean;
  action?: ReactNode;
  children: ReactNode;
}) {
  const { ground } = useColors();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: ground }}>
      <View
        style={[layout.row, { minHeight: 60, paddingLeft: hasBack ? 0 : 16, paddingRight: 16 }]}
      >
        {hasBack && (
          <Tap
            aria-label="Back"
            style={layout.target}
            onPress={() => (router.canGoBack() ? router.back() : router.replace('/'))}
          >
            <Text variant="answer">‹</Text>
          </Tap>
        )}
        <Text role="heading" variant="title" style={layout.fill}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}
