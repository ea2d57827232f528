import { usePathname } from 'expo-router';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { setDefaultEdition, useSettings } from '@/hooks/useSettings';
import { NOT_IN_EDITION, pathOf, searchCatalog, supports } from '@/utils/tools/catalog';
import { Card, ListRow } from '../ui/Card';
import { EditionChip } from '../ui/EditionChip';
import { Input } from '../ui/Input';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';
import { openFromHome, Tabs } from './Tabs';

export function ToolList() {
  const [query, setQuery] = useState('');
  const edition = useSettings((settings) => settings.defaultEdition);
  const pathname = usePathname();
  const groups = searchCatalog(query);
  return (
    <Screen title="Tools" action={<EditionChip edition={edition} onChange={setDefaultEdition} />}>
      <ScrollView contentContainerStyle={layout.page} keyboardShouldPersistTaps="handled">
        <Input
          aria-label="Search tools"
          placeholder="Search tools"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
        />
        {groups.length === 0 && <Text color="muted">No tools match</Text>}
        {groups.map(({ group, tools }) => (
          <View key={group} style={{ gap: 8 }}>
            <Text
              role="heading"
              variant="small"
              style={{ textTransform: 'uppercase', fontWeight: '700' }}
            >
              {group}
            </Text>
            <Card>
              {tools.map((def) => (
                <ListRow
                  key={def.id}
                  title={def.title}
                  aside={def.codeRef}
                  isCurrent={pathname === pathOf(def)}
                  disabled={!supports(def, edition)}
                  subtitle={supports(def, edition) ? def.subtitle : NOT_IN_EDITION}
                  onPress={() => openFromHome(pathOf(def))}
                />
              ))}
            </Card>
          </View>
        ))}
      </ScrollView>
      <Tabs />
    </Screen>
  );
}
