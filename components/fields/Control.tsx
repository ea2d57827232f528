import { Platform, Switch, View } from 'react-native';
import type { ChoiceField, NumberField, Option, ScalarField } from '@/types/field';
import type { Inputs } from '@/types/outcome';
import { numberIn } from '@/utils/form/number';
import { optionFor } from '@/utils/form/option';
import { derive } from '@/utils/form/resolve';
import { UNITS } from '@/utils/format/units';
import { Button } from '../ui/Button';
import { Input } from '../ui/Input';
import { Picker } from '../ui/Picker';
import { Segmented } from '../ui/Segmented';
import { layout } from '../ui/theme';

type Props<F> = {
  field: F;
  value: unknown;
  siblings: Inputs;
  testID: string;
  isInvalid: boolean;
  earlierRows: Option[];
  onChange: (value: unknown) => void;
};

const FRACTION_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

export const isSegmented = ({ options, optional }: ChoiceField) =>
  !optional && options.length <= 6 && options.map(({ label }) => label).join('').length <= 32;

function NumberControl({
  field,
  value,
  siblings,
  onChange,
  testID,
  isInvalid,
}: Props<NumberField>) {
  const { label, whole, min = 1, max = Infinity } = field;
  const unit = derive(field.unit, siblings);
  const input = (
    <Input
      aria-label={label}
      testID={testID}
      isInvalid={isInvalid}
      value={String(value ?? '')}
      onChangeText={onChange}
      unit={UNITS[unit].symbol}
      placeholder={field.blankLabel ?? (derive(field.optional, siblings) ? 'Optional' : '')}
      keyboardType={whole ? 'number-pad' : unit === 'inches' ? FRACTION_KEYBOARD : 'decimal-pad'}
      style={whole && { textAlign: 'center', paddingHorizontal: 2 }}
    />
  );
  if (!whole) return input;
  const step = (by: number) => () =>
    onChange(Math.min(max, Math.max(min, Math.round(numberIn(value, unit) ?? 0) + by)));
  return (
    <View style={[layout.row, { gap: 4 }]}>
      <Button look="key" label="−" aria-label={`Fewer: ${label}`} onPress={step(-1)} />
      <View style={layout.fill}>{input}</View>
      <Button look="key" label="+" aria-label={`More: ${label}`} onPress={step(1)} />
    </View>
  );
}

function ChoiceControl({ field, value, siblings, onChange, testID }: Props<ChoiceField>) {
  const chosen = optionFor(field, value);
  const common = { label: field.label, value: chosen?.value, onChange, testID };
  if (isSegmented(field)) return <Segmented {...common} options={field.options} />;
  const isOptional = derive(field.optional, siblings);
  return (
    <Picker
      {...common}
      options={field.options.filter((option) => !field.rejects?.(option.value, siblings))}
      isBlank={!chosen}
      shown={chosen?.label ?? field.blankLabel ?? (isOptional ? 'Optional' : 'Choose')}
      onClear={isOptional ? () => onChange(undefined) : undefined}
    />
  );
}

export function Control({ field, ...props }: Props<ScalarField>) {
  const { value, onChange, testID, earlierRows } = props;
  switch (field.kind) {
    case 'number':
      return <NumberControl field={field} {...props} />;
    case 'choice':
      return <ChoiceControl field={field} {...props} />;
    case 'earlier-row':
      return (
        <ChoiceControl field={{ ...field, kind: 'choice', options: earlierRows }} {...props} />
      );
    case 'toggle':
      return (
        <Switch
          aria-label={field.label}
          testID={testID}
          value={value === true}
          onValueChange={onChange}
          style={Platform.OS === 'web' && { height: 48 }}
        />
      );
    case 'text':
      return (
        <Input
          aria-label={field.label}
          testID={testID}
          value={String(value ?? '')}
          onChangeText={onChange}
        />
      );
  }
}
