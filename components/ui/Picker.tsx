import { useState } from 'react';
import { View } from 'react-native';
import type { OptionValue } from '@/types/field';
import { Button, Tap } from './Button';
import { Card, ListRow } from './Card';
import type { PickProps } from './Segmented';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { layout, useColors } from './theme';

type Props<T extends OptionValue> = PickProps<T> & {
  shown: string;
  isBlank: boolean;
  onClear?: () => void;
};

/** Opens a grid where the options come in groups, as sizes do, and otherwise a list. */
export function Picker<T extends OptionValue>({
  label,
  options,
  value,
  onChange,
  testID,
  shown,
  isBlank,
  onClear,
}: Props<T>) {
  const { surface, border } = useColors();
  const [isOpen, setOpen] = useState(false);
  const closing = (action: () => void) => () => {
    setOpen(false);
    action();
  };
  const groups = [...new Set(options.flatMap(({ group }) => group ?? []))];
  return (
    <>
      <Tap
        testID={testID}
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[layout.control, layout.cell, { backgroundColor: surface, borderColor: border }]}
      >
        <Text
          variant={isBlank ? 'body' : 'strong'}
          color={isBlank ? 'muted' : 'ink'}
          style={layout.fill}
        >
          {shown}
        </Text>
        <Text color="muted">▾</Text>
      </Tap>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {groups.map((group) => (
            <View key={group} style={layout.wrap}>
              <Text variant="small" style={{ width: '100%' }}>
                {group}
              </Text>
              {options
                .filter((option) => option.group === group)
                .map((option) => (
                  <Button
                    key={option.value}
                    label={option.short ?? option.label}
                    aria-label={option.label}
                    look={option.value === value ? 'primary' : 'key'}
                    style={{ minWidth: '18%' }}
                    onPress={closing(() => onChange(option.value))}
                  />
                ))}
            </View>
          ))}
          {groups.length === 0 && (
            <Card>
              {options.map((option) => (
                <ListRow
                  key={option.value}
                  title={option.label}
                  subtitle={option.help ?? ''}
                  isCurrent={option.value === value}
                  onPress={closing(() => onChange(option.value))}
                />
              ))}
            </Card>
          )}
          {onClear && <Button label="Clear" onPress={closing(onClear)} />}
        </Sheet>
      )}
    </>
  );
}
