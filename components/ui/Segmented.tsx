import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SwitchSelector from 'react-native-switch-selector';
import type { Option, OptionValue } from '@/types/field';
import { Tap } from './Button';
import { Text } from './Text';
import { layout, TARGET, useColors } from './theme';

export type PickProps<T extends OptionValue> = {
  label: string;
  options: readonly Option<T>[];
  value: unknown;
  onChange: (value: T) => void;
  testID?: string;
};

/** The library has no roles or keyboard support, so it only draws, under radios of our own. */
export function Segmented<T extends OptionValue>({
  label,
  options,
  value,
  onChange,
  testID,
}: PickProps<T>) {
  const { well, ink } = useColors();
  const [height, setHeight] = useState(TARGET);
  const index = options.findIndex((option) => option.value === value);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      testID={testID}
      style={{ flexDirection: 'row' }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || TARGET)}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <SwitchSelector
          disabled
          options={options.map(({ value }) => ({ value, label: '' }))}
          initial={index}
          value={index}
          onPress={() => {}}
          height={height - 6}
          buttonMargin={3}
          borderRadius={9}
          backgroundColor={well}
          buttonColor={ink}
        />
      </View>
      {options.map((option, i) => (
        <Tap
          key={option.value}
          role="radio"
          aria-checked={i === index}
          onPress={() => onChange(option.value)}
          style={[layout.target, layout.fill, { minWidth: 0, padding: 3 }]}
        >
          <Text variant="label" color={i === index ? 'surface' : 'ink'} style={layout.centered}>
            {option.label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
