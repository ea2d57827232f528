import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SwitchSelector from 'react-native-switch-selector';
import type { Option, OptionValue } from '@/types/field';
import { Tap } from './Button';
import { Text } from './Text';
import { layout, TARGET, textRoom, useColors } from './theme';

export type PickProps<T extends OptionValue> = {
  label: string;
  options: readonly Option<T>[];
  value: unknown;
  onChange: (value: T) => void;
  testID?: string;
};

const [RADIUS, MARGIN] = [10, 3];

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS, overflow: 'hidden' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 2,
    borderWidth: MARGIN,
    borderRadius: RADIUS,
  },
});

/**
 * The library has no roles or keyboard support, so it only draws the slide, under radios of our own.
 * It costs more to mount than they do, so it waits for the first touch.
 */
export function Segmented<T extends OptionValue>({
  label,
  options,
  value,
  onChange,
  testID,
}: PickProps<T>) {
  const { well, ink } = useColors();
  const [wasTouched, setTouched] = useState(false);
  // Large text wraps the segments onto more lines, which the slide cannot follow.
  const [isWrapped, setWrapped] = useState(false);
  const longestWord = Math.max(
    ...options.flatMap(({ label }) => label.split(' ').map((word) => word.length)),
  );
  const flexBasis = textRoom(Math.max(36, 9 * longestWord + 2 * MARGIN));
  const index = options.findIndex((option) => option.value === value);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      testID={testID}
      style={[styles.group, { backgroundColor: well }]}
    >
      {wasTouched && (
        <View
          aria-hidden
          style={[StyleSheet.absoluteFill, isWrapped && { opacity: 0 }]}
          onLayout={({ nativeEvent }) => setWrapped(nativeEvent.layout.height > TARGET + 1)}
        >
          <SwitchSelector
            disabled
            options={options.map(({ value }) => ({ value, label: '' }))}
            initial={index}
            value={index}
            onPress={() => {}}
            height={TARGET - 2 * MARGIN}
            buttonMargin={MARGIN}
            borderRadius={RADIUS}
            backgroundColor={well}
            buttonColor={ink}
          />
        </View>
      )}
      {options.map((option, i) => (
        <Tap
          key={option.value}
          role="radio"
          aria-checked={i === index}
          onPressIn={() => setTouched(true)}
          onPress={() => onChange(option.value)}
          style={[
            layout.target,
            styles.segment,
            { flexBasis, borderColor: well },
            i === index && { backgroundColor: ink },
          ]}
        >
          <Text variant="label" color={i === index ? 'surface' : 'ink'} style={layout.centered}>
            {option.label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
