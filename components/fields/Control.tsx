import type { Option, ScalarField } from '@/types/field';
import { Input } from '../ui/Input';
import { Labelled, Toggle } from '../ui/Labelled';
import { ChoiceControl } from './ChoiceControl';
import type { ControlProps } from './controlProps';
import { NumberControl } from './NumberControl';

type Props = Omit<ControlProps<ScalarField>, 'isInvalid'> & {
  help?: string;
  error?: string;
  earlierRows?: Option[];
};

/** One field with its label, as its kind calls for. */
export function Control({ field, help, error, earlierRows = [], ...rest }: Props) {
  const { value, onChange, testID } = rest;
  const caption = { label: field.label, help, error };
  if (field.kind === 'toggle')
    return <Toggle {...caption} isOn={value === true} onChange={onChange} testID={testID} />;

  const props = { ...rest, isInvalid: !!error };
  return (
    <Labelled {...caption}>
      {field.kind === 'number' && <NumberControl field={field} {...props} />}
      {field.kind === 'choice' && <ChoiceControl field={field} {...props} />}
      {field.kind === 'earlier-row' && (
        <ChoiceControl field={{ ...field, kind: 'choice', options: earlierRows }} {...props} />
      )}
      {field.kind === 'text' && (
        <Input
          aria-label={field.label}
          testID={testID}
          isInvalid={!!error}
          placeholder="Optional"
          value={String(value ?? '')}
          onChangeText={onChange}
        />
      )}
    </Labelled>
  );
}
