import type { ChoiceField } from '@/types/field';
import { optionFor } from '@/utils/form/option';
import { Picker } from '../ui/Picker';
import { Segmented } from '../ui/Segmented';
import type { ControlProps } from './controlProps';

/** The segments of a short choice, blank among them if that has a name; none for a long one. */
export function segmentsOf({ options, optional, blankLabel }: ChoiceField) {
  if (optional && !blankLabel) return undefined;
  const segments = blankLabel ? [{ value: '', label: blankLabel }, ...options] : options;
  const letters = segments.map(({ label }) => label).join('').length;
  return segments.length <= 6 && letters <= 32 ? { segments, letters } : undefined;
}

export function ChoiceControl(props: ControlProps<ChoiceField>) {
  const { field, value, isOptional, isInvalid, siblings, testID, onChange } = props;
  const common = {
    label: field.label,
    value: optionFor(field, value)?.value ?? '',
    onChange,
    testID,
  };
  const short = segmentsOf(field);
  if (short) return <Segmented {...common} options={short.segments} />;
  return (
    <Picker
      {...common}
      options={field.options}
      offers={(option) => !field.rejects?.(option, siblings())}
      placeholder={field.blankLabel ?? (isOptional ? 'Optional' : undefined)}
      isInvalid={isInvalid}
      onClear={isOptional ? () => onChange(undefined) : undefined}
    />
  );
}
