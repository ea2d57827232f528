import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useProjects } from '@/hooks/useProjects';
import { share } from '@/hooks/useToast';
import type { Project } from '@/types/saved';
import { UNREADABLE } from '@/utils/storage/store';
import { Button } from '../ui/Button';
import { Line } from '../ui/Card';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';

type Props<T> = { records: T[]; emptyText: string; renderRecord: (record: T) => ReactElement };

export const dateOf = ({ updatedAt }: Project) => format(updatedAt, 'MMM d, yyyy');

export function StorageWarnings() {
  const { status, damaged } = useProjects();
  return (
    <>
      {status === 'unreadable' && (
        <Line fill="warning">
          <Text role="alert">{UNREADABLE}</Text>
        </Line>
      )}
      {damaged.length > 0 && (
        <Line fill="warning" style={layout.stack}>
          <Text>Some saved work is damaged and cannot be shown. Its text is kept.</Text>
          <Button label="Share the damaged text" onPress={() => share(damaged.join('\n\n'))} />
        </Line>
      )}
    </>
  );
}

/** Projects, or one project's calculations. */
export function RecordList<T extends Project>({ records, emptyText, renderRecord }: Props<T>) {
  const { status } = useProjects();
  return (
    <FlatList
      data={records}
      style={layout.scroller}
      initialNumToRender={7}
      maxToRenderPerBatch={5}
      windowSize={5}
      contentContainerStyle={[layout.page, layout.column]}
      ListEmptyComponent={
        <Text color="muted">{status === 'loading' ? 'Opening…' : emptyText}</Text>
      }
      renderItem={({ item }) => renderRecord(item)}
    />
  );
}
