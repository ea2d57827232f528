import { Stack } from 'expo-router';
import { useColors, useIsWide } from './theme';

export function ScreenStack() {
  const contentStyle = { backgroundColor: useColors().ground };
  const animation = useIsWide() ? 'none' : 'default';
  return <Stack screenOptions={{ headerShown: false, animation, contentStyle }} />;
}
