import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { Option, RowsField } from '@/types/field';
import type { Errors, Inputs } from '@/types/outcome';
import { rowName } from '@/utils/form/describe';
import { withoutRow } from '@/utils/form/edit';
import { MAX_ROWS } from '@/utils/form/parse';
import { rowsIn, starterCount } from '@/utils/form/resolve';
import { Button, Tap } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';

type Props = {
  field: RowsField;
  value: unknown;
  path: string;
  errors: Errors;
  onChange: (rows: Inputs[]) => void;
  renderRow: (row: Inputs, index: number, earlierRows: Option[]) => ReactNode;
};

export function Rows({ field, value, path, errors, onChange, renderRow }: Props) {
  const [openIndex, setOpenIndex] = useState<number>();
  const entered = rowsIn(value);
  const rows = Array.from(
    { length: Math.max(entered.length, starterCount(field)) },
    (_, index) => entered[index] ?? {},
  );
  const names = rows.map((_, index) => ({ value: index, label: rowName(field, rows, index) }));
  const adders = field.quickAdd ?? [{ label: `Add ${field.noun}`, row: () => ({}) }];

  return (
    <View style={{ gap: 8 }}>
      {rows.map((row, index) => {
        const form = renderRow(row, index, names.slice(0, index));
        if (rows.length === 1 && starterCount(field) > 0) return <View key={index}>{form}</View>;
        const name = names[index]?.label;
        const folds = !!field.quickAdd;
        const isOpen =
          !folds ||
          openIndex === index ||
          Object.keys(errors).some((key) => key.startsWith(`${path}.${index}.`));
        return (
          <Card key={index}>
            <View style={[layout.row, { paddingLeft: 12 }]}>
              <View style={layout.fill}>
                <Text variant="strong">{name}</Text>
                {folds && <Text variant="small">{field.summaryOf?.(row, rows)}</Text>}
              </View>
              {folds && (
                <Button
                  look="link"
                  label={isOpen ? 'Done' : 'Edit'}
                  aria-label={`Edit ${name}`}
                  aria-expanded={isOpen}
                  onPress={() => setOpenIndex(isOpen ? undefined : index)}
                />
              )}
              <Tap
                aria-label={`Remove ${name}`}
                style={layout.target}
                onPress={() => {
                  setOpenIndex(undefined);
                  onChange(withoutRow(field, rows, index));
                }}
              >
                <Text variant="title" color="muted">
                  ×
                </Text>
              </Tap>
            </View>
            {isOpen && <View style={{ padding: 12, paddingTop: 0 }}>{form}</View>}
          </Card>
        );
      })}
      <View style={layout.wrap}>
        {adders.map(({ label, row }) => (
          <Button
            key={label}
            look={field.quickAdd ? 'key' : 'link'}
            label={`+ ${label}`}
            disabled={rows.length >= (field.max ?? MAX_ROWS)}
            style={field.quickAdd && { flexGrow: 1, minWidth: '30%' }}
            onPress={() => onChange([...rows, row(rows)])}
          />
        ))}
        {entered.length === 1 && !field.min && !!field.starters && (
          <Button
            look="link"
            label="Clear"
            aria-label={`Clear ${field.label}`}
            style={{ marginLeft: 'auto' }}
            onPress={() => onChange([])}
          />
        )}
      </View>
    </View>
  );
}
