import { type ComponentType, memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalculator, useView, type View as DraftView } from '@/hooks/useCalculator';
import type { Fields, Option, RowsField } from '@/types/field';
import { rowName } from '@/utils/form/describe';
import { isWithin, withoutRow } from '@/utils/form/edit';
import { rowsShown } from '@/utils/form/resolve';
import { Button, Tap } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';
import type { Place } from './Field';

export type ListProps = Place & {
  field: RowsField;
  page?: string;
  /** Draws one row's fields, which may hold a list in turn. */
  Group: ComponentType<{ fields: Fields; prefix: string; earlierRows?: Option[] }>;
};

const styles = StyleSheet.create({
  header: { paddingLeft: 12 },
  names: { flex: 1, paddingVertical: 6 },
  body: { padding: 12, paddingTop: 0 },
});

export const rowsAt = (view: DraftView, { fields, prefix, name, field }: ListProps) =>
  rowsShown(field, view.group(fields, prefix).answers[name]);

/** The names of the rows above, in a list whose rows can point at them. */
function useEarlierNames(list: ListProps, index: number) {
  const pointsBack = Object.values(list.field.row).some(({ kind }) => kind === 'earlier-row');
  return useView((view) => {
    const rows = pointsBack ? rowsAt(view, list) : [];
    return rows.slice(0, index).map((_, earlier) => rowName(list.field, rows, earlier));
  });
}

export function RowFields({ index, ...list }: ListProps & { index: number }) {
  const { field, prefix, name, Group } = list;
  const names = useEarlierNames(list, index);
  const earlierRows = useMemo(() => names.map((label, value) => ({ value, label })), [names]);
  return (
    <Group fields={field.row} prefix={`${prefix}${name}.${index}.`} earlierRows={earlierRows} />
  );
}

type ButtonProps = ListProps & { index: number; title: string; isOpen: boolean };

const RowButtons = memo(function RowButtons({ index, title, isOpen, ...list }: ButtonProps) {
  const { read, set, setRowOpen, offerUndo } = useCalculator();
  const listPath = list.prefix + list.name;
  function remove() {
    offerUndo(`Removed ${title}`);
    set(listPath, withoutRow(list.field, rowsAt(read(), list), index));
  }
  return (
    <>
      {list.field.summaryOf && (
        <Button
          look="link"
          label={isOpen ? 'Done' : 'Edit'}
          aria-label={`${isOpen ? 'Done with' : 'Edit'} ${title}`}
          aria-expanded={isOpen}
          onPress={() => setRowOpen(`${listPath}.${index}`, !isOpen)}
        />
      )}
      <Tap aria-label={`Remove ${title}`} style={layout.target} onPress={remove}>
        <Text variant="title" color="muted">
          ×
        </Text>
      </Tap>
    </>
  );
});

/** One row of a list, in a card. One with a summary folds down to it. */
export const Row = memo(function Row({ index, ...list }: ListProps & { index: number }) {
  const { field, page } = list;
  const path = `${list.prefix}${list.name}.${index}`;
  const earlierNames = useEarlierNames(list, index);
  const isInRow = (other: string) => isWithin(other, path);
  const { row, name, isOpen } = useView((view) => {
    const rows = rowsAt(view, list);
    return {
      row: rows[index],
      name: rowName(field, rows, index),
      isOpen:
        !field.summaryOf ||
        view.draft.touched.some(isInRow) ||
        Object.keys(view.errors).some(isInRow),
    };
  });
  if (!row || (page && (field.pageOf?.(row) ?? page) !== page)) return null;
  const summary = field.summaryOf?.(row, earlierNames);
  return (
    <Card>
      <View style={[layout.row, styles.header]}>
        <View style={styles.names}>
          <Text variant="strong">{name}</Text>
          {!!summary && <Text variant="small">{summary}</Text>}
        </View>
        <RowButtons {...list} index={index} title={name} isOpen={isOpen} />
      </View>
      {isOpen && (
        <View style={styles.body}>
          <RowFields {...list} index={index} />
        </View>
      )}
    </Card>
  );
});
