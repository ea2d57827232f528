import type { TextInputProps } from 'react-native';
import { nameProblem } from '@/utils/form/name';
import { Input } from '../ui/Input';
import { Labelled } from '../ui/Labelled';

type Props = TextInputProps & { label: string; value: string; isChecked: boolean };

/** A blank is an error only once saving was tried; too long is one at once. */
export function NameField({ label, value, isChecked, ...props }: Props) {
  const error = isChecked || value.trim() ? nameProblem(value) : undefined;
  return (
    <Labelled label={label} error={error}>
      <Input aria-label={label} value={value} isInvalid={!!error} {...props} />
    </Labelled>
  );
}
