import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { NumberField } from '@/types/field';
import type { Unit } from '@/types/unit';
import { numberIn } from '@/utils/form/number';
import { show } from '@/utils/format/quantity';
import { UNITS } from '@/utils/format/units';
import { Button } from '../ui/Button';
import { Input } from '../ui/Input';
import { layout } from '../ui/theme';
import type { ControlProps } from './controlProps';
import { type Key, Keys } from './Keys';

const FRACTION_KEYS = ['1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'].map((text): Key => ({
  text,
  change: (old) => (old >= 1 ? `${Math.floor(old)} ${text}` : text),
}));
// The number pads have no space, slash or minus.
const FULL_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

const styles = StyleSheet.create({
  stepper: { gap: 4 },
  count: { textAlign: 'center', paddingHorizontal: 2 },
});

function keypadFor({ whole, min = 0 }: NumberField, unit: Unit) {
  if (whole) return 'number-pad';
  return UNITS[unit].symbol === 'in' || min < 0 ? FULL_KEYPAD : 'decimal-pad';
}

/** Changes the field from its number. It keeps its identity, so that typing redraws no keys. */
function useRewrite(number: number, onChange: (value: unknown) => void) {
  const latest = useRef({ number, onChange });
  useEffect(() => {
    latest.current = { number, onChange };
  });
  return useCallback(
    (change: Key['change']) => latest.current.onChange(change(latest.current.number)),
    [],
  );
}

type StepProps = { field: NumberField; by: 1 | -1; rewrite: ReturnType<typeof useRewrite> };

const StepKey = memo(function StepKey({ field, by, rewrite }: StepProps) {
  const { label, min = 1, max = Infinity } = field;
  return (
    <Button
      look="key"
      label={by > 0 ? '+' : '−'}
      aria-label={`${by > 0 ? 'More' : 'Fewer'}: ${label}`}
      onPress={() => rewrite((old) => Math.min(max, Math.max(min, Math.round(old) + by)))}
    />
  );
});

export function NumberControl(props: ControlProps<NumberField>) {
  const { field, value, unit, isOptional, isInvalid, testID, onChange } = props;
  const { label, whole, presets } = field;
  const [wasFocused, setWasFocused] = useState(false);
  const number = numberIn(value, unit);
  const rewrite = useRewrite(number ?? 0, onChange);
  const presetKeys = useMemo(
    () => presets?.map((preset) => ({ text: show(preset, unit), change: () => preset })),
    [presets, unit],
  );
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

  if (whole)
    return (
      <View style={[layout.row, styles.stepper]}>
        <StepKey field={field} by={-1} rewrite={rewrite} />
        <View style={layout.fill}>{input}</View>
        <StepKey field={field} by={1} rewrite={rewrite} />
      </View>
    );

  const keys = unit === 'inches' && (!isOptional || wasFocused) ? FRACTION_KEYS : presetKeys;
  const chosen = presetKeys?.find(({ change }) => change() === number);
  return (
    <>
      {input}
      {keys && <Keys label={label} keys={keys} chosen={chosen} rewrite={rewrite} />}
    </>
  );
}
