import { useState } from 'react';
import { FlatList, View } from 'react-native';
import type { Option, OptionValue } from '@/types/field';
import { Button, Tap } from './Button';
import { ListRow } from './Card';
import { Caret } from './Caret';
import type { PickProps } from './Segmented';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { layout, useColors } from './theme';

type Props<T extends OptionValue> = PickProps<T> & {
  /** Shown while no option is chosen. */
  placeholder?: string;
  /** Asked of each option when the picker opens. */
  offers?: (value: T) => boolean;
  isInvalid?: boolean;
  onClear?: () => void;
};

function Grid<T extends OptionValue>({ options, value, onChange }: PickProps<T>) {
  return [...new Set(options.map(({ group }) => group))].map((group) => (
    <View key={group} style={layout.wrap}>
      {!!group && (
        <Text variant="small" style={{ width: '100%' }}>
          {group}
        </Text>
      )}
      {options
        .filter((option) => option.group === group)
        .map((option) => (
          <Button
            key={option.value}
            label={option.short ?? option.label}
            aria-label={option.label}
            look={option.value === value ? 'primary' : 'key'}
            style={{ minWidth: '18%' }}
            onPress={() => onChange(option.value)}
          />
        ))}
    </View>
  ));
}

const List = <T extends OptionValue>({ options, value, onChange }: PickProps<T>) => (
  <FlatList<Option<T>>
    data={options}
    initialNumToRender={24}
    keyExtractor={(option) => String(option.value)}
    renderItem={({ item }) => (
      <ListRow
        title={item.label}
        subtitle={item.help}
        isCurrent={item.value === value}
        onPress={() => onChange(item.value)}
      />
    )}
  />
);

/** Opens a grid where the options come in groups, as sizes do, and otherwise a list. */
export function Picker<T extends OptionValue>(props: Props<T>) {
  const {
    label,
    options,
    value,
    testID,
    placeholder = 'Choose',
    offers,
    isInvalid,
    onClear,
  } = props;
  const { surface, border, danger } = useColors();
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const isGrid = options[0]?.group !== undefined;
  const Options = isGrid ? Grid<T> : List<T>;
  return (
    <>
      <Tap
        testID={testID}
        aria-label={`${label}: ${chosen?.label ?? placeholder}`}
        onPress={() => setOpen(true)}
        style={[
          layout.control,
          layout.cell,
          { backgroundColor: surface, borderColor: isInvalid ? danger : border },
        ]}
      >
        <Text
          variant={chosen ? 'strong' : 'body'}
          color={chosen ? 'ink' : 'muted'}
          style={layout.fill}
        >
          {chosen?.label ?? placeholder}
        </Text>
        <Caret color="muted" />
      </Tap>
      {isOpen && (
        <Sheet title={label} isList={!isGrid} onClose={() => setOpen(false)}>
          <Options
            label={label}
            options={offers ? options.filter((option) => offers(option.value)) : options}
            value={value}
            onChange={(next) => {
              setOpen(false);
              props.onChange(next);
            }}
          />
          {onClear && (
            <Button
              label="Clear"
              style={!isGrid && { margin: 16 }}
              onPress={() => {
                setOpen(false);
                onClear();
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
