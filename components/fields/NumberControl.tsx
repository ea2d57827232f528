import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { NumberField } from '@/types/field';
import type { Unit } from '@/types/unit';
import { numberIn } from '@/utils/form/number';
import { show } from '@/utils/format/quantity';
import { UNITS } from '@/utils/format/units';
import { Button } from '../ui/Button';
import { Input } from '../ui/Input';
import { layout, textRoom } from '../ui/theme';
import type { ControlProps } from './controlProps';

const FRACTIONS = ['1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'];
// The number pads have no space, slash or minus.
const FULL_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  key: { flexGrow: 1, flexBasis: textRoom(40), paddingHorizontal: 0 },
  stepper: { gap: 4 },
  count: { textAlign: 'center', paddingHorizontal: 2 },
});

function keypadFor({ whole, min = 0 }: NumberField, unit: Unit) {
  if (whole) return 'number-pad';
  return UNITS[unit].symbol === 'in' || min < 0 ? FULL_KEYPAD : 'decimal-pad';
}

export function NumberControl(props: ControlProps<NumberField>) {
  const { field, value, unit, isOptional, isInvalid, testID, onChange } = props;
  const { label, whole, presets, min = 1, max = Infinity } = field;
  const [wasFocused, setWasFocused] = useState(false);
  const number = numberIn(value, unit);
  const input = (
    <Input
      aria-label={label}
      testID={testID}
      isInvalid={isInvalid}
      value={String(value ?? '')}
      onChangeText={onChange}
      onFocus={() => setWasFocused(true)}
      autoCapitalize="none"
      unit={UNITS[unit].symbol}
      placeholder={field.blankLabel ?? (isOptional ? 'Optional' : '')}
      keyboardType={keypadFor(field, unit)}
      style={whole && styles.count}
    />
  );

  if (whole) {
    const step = (by: number) =>
      onChange(Math.min(max, Math.max(min, Math.round(number ?? 0) + by)));
    return (
      <View style={[layout.row, styles.stepper]}>
        <Button look="key" label="−" aria-label={`Fewer: ${label}`} onPress={() => step(-1)} />
        <View style={layout.fill}>{input}</View>
        <Button look="key" label="+" aria-label={`More: ${label}`} onPress={() => step(1)} />
      </View>
    );
  }

  const wholeInches = Math.floor(Math.max(number ?? 0, 0)) || '';
  const keys =
    unit === 'inches' && (!isOptional || wasFocused)
      ? FRACTIONS.map((text) => ({ text, result: `${wholeInches} ${text}`.trim() }))
      : presets?.map((result) => ({ text: show(result, unit), result }));
  return (
    <>
      {input}
      {keys && (
        <View style={styles.keys}>
          {keys.map(({ text, result }) => (
            <Button
              key={text}
              label={text}
              aria-label={`${label}: ${text}`}
              look={result === number ? 'primary' : 'key'}
              style={styles.key}
              onPress={() => onChange(result)}
            />
          ))}
        </View>
      )}
    </>
  );
}
