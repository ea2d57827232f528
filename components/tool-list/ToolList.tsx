import { usePathname } from 'expo-router';
import { memo, useDeferredValue, useState } from 'react';
import { Dimensions, ScrollView, StyleSheet, View } from 'react-native';
import { setDefaultEdition, useSettings } from '@/hooks/useSettings';
import {
  asideOf,
  NOT_IN_EDITION,
  pathOf,
  searchCatalog,
  supports,
  type ToolDef,
} from '@/utils/tools/catalog';
import { Card, ListRow, ROW_HEIGHT } from '../ui/Card';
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

type RowProps = { def: ToolDef; isAvailable: boolean; isCurrent: boolean; isBeside: boolean };

const ToolRow = memo(function ToolRow({ def, isAvailable, isCurrent, isBeside }: RowProps) {
  return (
    <ListRow
      title={def.title}
      subtitle={isAvailable ? def.subtitle : NOT_IN_EDITION}
      aside={asideOf(def)}
      isCurrent={isCurrent}
      disabled={!isAvailable}
      onPress={() => openFromHome(pathOf(def), !isBeside)}
    />
  );
});

/** `currentPath` marks the tool that is open beside it. */
export const ToolList = memo(function ToolList({ currentPath }: { currentPath?: string }) {
  const [query, setQuery] = useState('');
  const edition = useSettings((settings) => settings.defaultEdition);
  // The rows that fill the window are drawn first, and the rest a moment later.
  const limit = useDeferredValue(
    Infinity,
    Math.ceil(Dimensions.get('window').height / ROW_HEIGHT) - 3,
  );
  const groups = searchCatalog(query, limit);
  return (
    <Screen title="Tools" action={<EditionChip edition={edition} onChange={setDefaultEdition} />}>
      <ScrollView
        testID="tool-list"
        style={layout.scroller}
        contentContainerStyle={layout.page}
        keyboardShouldPersistTaps="handled"
      >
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
                  isBeside={currentPath !== undefined}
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
