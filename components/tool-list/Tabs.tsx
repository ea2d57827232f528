import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../ui/Screen';
import { TabBar } from '../ui/TabBar';
import { useColors, useIsWide } from '../ui/theme';

const TABS = [
  { value: '/', label: 'Tools' },
  { value: '/projects', label: 'Projects' },
  { value: '/settings', label: 'Settings' },
];

/** Opens a screen directly above Home, so that the stack never piles up. */
export function openFromHome(path: string, isHome = false) {
  if (!isHome) router.dismissTo('/');
  if (path !== '/') router.push(path);
}

export function Tabs() {
  const { surface } = useColors();
  const pathname = usePathname();
  const current = TABS.findLast(({ value }) => pathname.startsWith(value))?.value ?? '/';
  return (
    <View style={{ backgroundColor: surface }}>
      <TabBar
        label="Sections"
        edge="Top"
        tabs={TABS}
        current={current}
        onChange={(path) => openFromHome(path, pathname === '/')}
      />
    </View>
  );
}

/** A screen that a tab leads to. Beside the tool list, the list has the tabs. */
export function TabScreen({ title, children }: { title: string; children: ReactNode }) {
  const isWide = useIsWide();
  return (
    <Screen title={title}>
      {children}
      {!isWide && <Tabs />}
    </Screen>
  );
}
