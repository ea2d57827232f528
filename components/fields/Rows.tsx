import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalculator, useView } from '@/hooks/useCalculator';
import { MAX_ROWS } from '@/utils/form/parse';
import { isBlank, starterCount } from '@/utils/form/resolve';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Labelled';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';
import { errorToShow } from './Field';
import { type ListProps, Row, RowFields, rowsAt } from './Row';

const styles = StyleSheet.create({
  list: { gap: 8 },
  quickAdd: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
  clear: { marginLeft: 'auto' },
});

export const Rows = memo(function Rows(list: ListProps) {
  const { fields, prefix, name, field, page } = list;
  const { read, set, offerUndo } = useCalculator();
  const path = prefix + name;
  const { count, isEntered, error } = useView((view) => {
    const value = view.group(fields, prefix).answers[name];
    return {
      count: rowsAt(view, list).length,
      isEntered: !isBlank(value),
      error: errorToShow(view, path, value),
    };
  });
  const isPlain = count === 1 && starterCount(field) > 0;
  const adders = field.quickAdd?.filter(
    ({ row }) => !page || (field.pageOf?.(row([])) ?? page) === page,
  ) ?? [{ label: `Add ${field.noun}`, row: () => ({}) }];

  return (
    <View style={styles.list} testID={`field-${path}`}>
      <View>
        <Text variant="strong">{field.label}</Text>
        <Hint help={field.help} error={error} />
      </View>
      {isPlain ? (
        <RowFields {...list} index={0} />
      ) : (
        Array.from({ length: count }, (_, index) => <Row key={index} {...list} index={index} />)
      )}
      <View style={layout.wrap}>
        {adders.map(({ label, row }) => (
          <Button
            key={label}
            look={field.quickAdd ? 'key' : 'link'}
            label={`+ ${label}`}
            disabled={count >= (field.max ?? MAX_ROWS)}
            style={field.quickAdd && styles.quickAdd}
            onPress={() => {
              const rows = rowsAt(read(), list);
              set(path, [...rows, row(rows)]);
            }}
          />
        ))}
        {isPlain && isEntered && !field.min && (
          <Button
            look="link"
            label="Clear"
            aria-label={`Clear ${field.label}`}
            style={styles.clear}
            onPress={() => {
              offerUndo(`Cleared ${field.label}`);
              set(path, []);
            }}
          />
        )}
      </View>
    </View>
  );
});
