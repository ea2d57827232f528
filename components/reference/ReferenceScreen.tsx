import { useLocalSearchParams } from 'expo-router';
import { memo, useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { setDefaultEdition, useSettings } from '@/hooks/useSettings';
import type { Entry, Reference } from '@/types/reference';
import { NEC } from '@/utils/code/editions';
import { REFERENCES, searchSections } from '@/utils/reference/references';
import { findToolDef } from '@/utils/tools/catalog';
import { Line } from '../ui/Card';
import { EditionChip } from '../ui/EditionChip';
import { Input } from '../ui/Input';
import { Picker } from '../ui/Picker';
import { Message, Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { layout, textRoom, useIsWide } from '../ui/theme';
import { ReceptacleFace } from './ReceptacleFace';

const ALL = 'All sections';
/** What an entry's columns share, on the narrowest phone. */
const FACTS_WIDTH = 240;

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 4 },
});

const EntryLine = memo(function EntryLine({ title, subtitle, facts, face }: Entry) {
  return (
    <Line fill="surface" style={layout.row}>
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {!!subtitle && <Text variant="small">{subtitle}</Text>}
        {facts && (
          <View style={styles.facts}>
            {facts.map(([label, value]) => (
              <View
                key={label}
                style={{
                  flexGrow: 1,
                  flexShrink: 1,
                  flexBasis: textRoom(FACTS_WIDTH / facts.length),
                }}
              >
                <Text variant="small">{label}</Text>
                <Text>{value}</Text>
              </View>
            ))}
          </View>
        )}
      </View>
      {face && <ReceptacleFace slots={face} />}
    </Line>
  );
});

function Entries({ notes, sections }: Reference) {
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState(ALL);
  const found = searchSections(
    sections.filter(({ title }) => chosen === ALL || chosen === title),
    query,
  );
  return (
    <>
      <View style={[layout.page, layout.column, { gap: 8, paddingBottom: 8 }]}>
        <Input
          aria-label="Search"
          placeholder="Search"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
        />
        {sections.length > 2 && (
          <Picker
            label="Section"
            options={[ALL, ...sections.map(({ title }) => title)].map((value) => ({
              value,
              label: value,
            }))}
            value={chosen}
            onChange={setChosen}
          />
        )}
      </View>
      <SectionList
        key={chosen}
        style={layout.scroller}
        tabIndex={0}
        sections={found.map((section) => ({
          ...section,
          key: section.title,
          data: section.entries,
        }))}
        keyExtractor={({ title }) => title}
        initialNumToRender={12}
        windowSize={9}
        stickySectionHeadersEnabled
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.column}
        ListHeaderComponent={
          <View style={[layout.page, { gap: 4 }]}>
            {notes.map((note) => (
              <Text key={note} variant="small">
                {note}
              </Text>
            ))}
          </View>
        }
        ListEmptyComponent={<Text style={layout.page}>Nothing matches. Try fewer words.</Text>}
        renderSectionHeader={({ section }) => (
          <Line fill="well">
            <Text role="heading" aria-level={2} variant="label">
              {section.title}
            </Text>
            {!!section.citation && <Text variant="small">{section.citation}</Text>}
          </Line>
        )}
        renderItem={({ item }) => <EntryLine {...item} />}
      />
    </>
  );
}

export function ReferenceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const edition = useSettings((settings) => settings.defaultEdition);
  const isWide = useIsWide();
  const def = findToolDef(id, 'reference');
  const reference = useMemo(() => REFERENCES.get(id)?.(NEC[edition]), [id, edition]);
  if (!def || !reference)
    return (
      <Message
        title="Not found"
        text="There is no such table. Go back and pick one from the list."
      />
    );
  return (
    <Screen
      title={def.title}
      hasBack={!isWide}
      action={
        !isWide && !!def.codeRef && <EditionChip edition={edition} onChange={setDefaultEdition} />
      }
    >
      <Entries key={id} {...reference} />
    </Screen>
  );
}
