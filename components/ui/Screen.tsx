import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tap } from './Button';
import { Text } from './Text';
import { layout, textRoom, useColors } from './theme';

type Props = { title: string; hasBack?: boolean; action?: ReactNode; children: ReactNode };

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingHorizontal: 16,
    paddingVertical: 4,
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
  },
  back: { marginLeft: -16, marginRight: -8 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(110) },
});

export const goBack = (orTo = '/') => (router.canGoBack() ? router.back() : router.replace(orTo));

export function Screen({ title, hasBack, action, children }: Props) {
  const { ground } = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={top}
      style={{ flex: 1, backgroundColor: ground }}
    >
      <View style={[layout.row, styles.header]}>
        {hasBack && (
          <Tap aria-label="Back" style={[layout.target, styles.back]} onPress={() => goBack()}>
            <Text variant="answer">‹</Text>
          </Tap>
        )}
        <Text role="heading" aria-level={1} variant="title" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A screen of a few lines, with a way back. */
export const Message = ({
  title,
  text,
  children,
}: {
  title: string;
  text: string;
  children?: ReactNode;
}) => (
  <Screen title={title} hasBack>
    <ScrollView tabIndex={0} contentContainerStyle={layout.page}>
      <Text>{text}</Text>
      {children}
    </ScrollView>
  </Screen>
);
