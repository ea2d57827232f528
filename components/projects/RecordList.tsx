import { format } from 'date-fns/format';
import { FlatList, View } from 'react-native';
import { useProjects } from '@/hooks/useProjects';
import { share } from '@/hooks/useToast';
import type { Project } from '@/types/saved';
import { UNREADABLE } from '@/utils/storage/store';
import { Button } from '../ui/Button';
import { Card, Line, ListRow } from '../ui/Card';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';

type Props<T> = {
  records: T[];
  emptyText: string;
  describe: (record: T) => string;
  onOpen: (record: T) => void;
};

/** Projects, or one project's calculations, newest first. */
export function RecordList<T extends Project>({ records, emptyText, describe, onOpen }: Props<T>) {
  const { status, damaged } = useProjects();
  return (
    <FlatList
      data={[...records].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))}
      contentContainerStyle={layout.page}
      ListHeaderComponent={
        <View>
          {status === 'unreadable' && (
            <Line fill="warning">
              <Text>{UNREADABLE}</Text>
            </Line>
          )}
          {damaged.length > 0 && (
            <Line fill="warning" style={layout.stack}>
              <Text>Some saved work is damaged and cannot be shown. Its text is kept.</Text>
              <Button label="Share the damaged text" onPress={() => share(damaged.join('\n\n'))} />
            </Line>
          )}
        </View>
      }
      ListEmptyComponent={
        <Text color="muted">{status === 'loading' ? 'Opening…' : emptyText}</Text>
      }
      renderItem={({ item }) => (
        <Card>
          <ListRow
            title={item.name}
            subtitle={describe(item)}
            aside={format(item.updatedAt, 'MMM d, yyyy')}
            onPress={() => onOpen(item)}
          />
        </Card>
      )}
    />
  );
}
