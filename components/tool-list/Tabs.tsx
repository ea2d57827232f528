import { router, usePathname } from 'expo-router';
import { View } from 'react-native';
import { Tap } from '../ui/Button';
import { Text } from '../ui/Text';
import { layout, useColors } from '../ui/theme';

/** Opens a screen directly above Home, so that the stack never piles up. */
export function openFromHome(path: string) {
  if (router.canDismiss()) router.dismissAll();
  if (path !== '/') router.push(path);
}

export function Tabs() {
  const { surface, accent, line } = useColors();
  const current = usePathname().startsWith('/projects') ? '/projects' : '/';
  return (
    <View role="tablist" style={{ flexDirection: 'row', backgroundColor: surface }}>
      {Object.entries({ '/': 'Tools', '/projects': 'Projects' }).map(([path, label]) => (
        <Tap
          key={path}
          role="tab"
          aria-selected={path === current}
          onPress={() => openFromHome(path)}
          style={[
            layout.target,
            layout.fill,
            { minHeight: 56, borderTopWidth: 3, borderColor: path === current ? accent : line },
          ]}
        >
          <Text variant="strong" color={path === current ? 'accent' : 'muted'}>
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
