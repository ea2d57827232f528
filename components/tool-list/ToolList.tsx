import { usePathname } from 'expo-router';
import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { setDefaultEdition, useSettings } from '@/hooks/useSettings';
import {
  NOT_IN_EDITION,
  pathOf,
  searchCatalog,
  supports,
  type ToolDef,
} from '@/utils/tools/catalog';
import { Card, ListRow } from '../ui/Card';
import { EditionChip } from '../ui/EditionChip';
import { Input } from '../ui/Input';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';
import { openFromHome, Tabs } from './Tabs';

const styles = StyleSheet.create({
  group: { gap: 8 },
  heading: { textTransform: 'uppercase', fontWeight: '700' },
});

type RowProps = { def: ToolDef; isAvailable: boolean; isCurrent: boolean };

const ToolRow = memo(function ToolRow({ def, isAvailable, isCurrent }: RowProps) {
  return (
    <ListRow
      title={def.title}
      subtitle={isAvailable ? def.subtitle : NOT_IN_EDITION}
      aside={def.screen === 'reference' ? 'Reference' : def.codeRef}
      isCurrent={isCurrent}
      disabled={!isAvailable}
      onPress={() => openFromHome(pathOf(def))}
    />
  );
});

/** `currentPath` marks the tool that is open beside it. */
export const ToolList = memo(function ToolList({ currentPath }: { currentPath?: string }) {
  const [query, setQuery] = useState('');
  const edition = useSettings((settings) => settings.defaultEdition);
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
          <View key={group} style={styles.group}>
            <Text role="heading" aria-level={2} variant="small" style={styles.heading}>
              {group}
            </Text>
            <Card>
              {tools.map((def) => (
                <ToolRow
                  key={pathOf(def)}
                  def={def}
                  isAvailable={supports(def, edition)}
                  isCurrent={currentPath === pathOf(def)}
                />
              ))}
            </Card>
          </View>
        ))}
      </ScrollView>
      <Tabs />
    </Screen>
  );
});

export const ToolPane = () => <ToolList currentPath={usePathname()} />;
