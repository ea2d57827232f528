import { memo } from 'react';
import { useCalculator, useView, type View } from '@/hooks/useCalculator';
import type { Fields, Option, ScalarField } from '@/types/field';
import { derive, isBlank } from '@/utils/form/resolve';
import { Control } from './Control';

/** Where a field is: its name among `fields`, whose paths start with `prefix`. */
export type Place = { fields: Fields; prefix: string; name: string };

/** A blank is not an error to show until the user has been there. */
export const errorToShow = ({ errors, draft }: View, path: string, value: unknown) =>
  isBlank(value) && !draft.touched.includes(path) ? undefined : errors[path];

type Props = Place & { field: ScalarField; earlierRows?: Option[] };

/** A control joined to the draft. */
export const Field = memo(function Field({ fields, prefix, name, field, earlierRows }: Props) {
  const { read, set } = useCalculator();
  const path = prefix + name;
  const state = useView((view) => {
    const { answers } = view.group(fields, prefix);
    return {
      value: answers[name],
      error: errorToShow(view, path, answers[name]),
      help: derive(field.help, answers),
      unit: field.kind === 'number' ? derive(field.unit, answers) : 'plain',
      isOptional: derive(field.optional, answers) ?? false,
    };
  });
  const siblings = () => read().group(fields, prefix).answers;
  return (
    <Control
      {...state}
      field={field}
      testID={`field-${path}`}
      earlierRows={earlierRows}
      siblings={siblings}
      onChange={(value) => set(path, value, field.carry?.(value, siblings()))}
    />
  );
});
