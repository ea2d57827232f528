import { useState } from 'react';
import { View } from 'react-native';
import type { Calculator } from '@/hooks/useCalculator';
import type { Field, Fields, Option } from '@/types/field';
import type { Inputs } from '@/types/outcome';
import { defaultOf, isBlank, resolve } from '@/utils/form/resolve';
import { Tap } from '../ui/Button';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';
import { Control, isSegmented } from './Control';
import { Rows } from './Rows';

type Props = {
  fields: Fields;
  inputs: Inputs;
  calculator: Calculator;
  prefix?: string;
  moreHint?: string;
  earlierRows?: Option[];
};

function takesLine(field: Field) {
  if (field.kind === 'rows' || field.wide) return true;
  return (
    field.kind === 'choice' &&
    isSegmented(field) &&
    field.options.map(({ label }) => label).join('').length > 16
  );
}

export function Form({
  fields,
  inputs,
  calculator,
  prefix = '',
  moreHint,
  earlierRows = [],
}: Props) {
  const [showsMore, setShowsMore] = useState(false);
  const { answers, shown } = resolve(fields, inputs);
  const { outcome, touched, set } = calculator;
  const errors = outcome.ok ? {} : outcome.errors;

  function renderField([name, field]: [string, Field]) {
    const [path, value] = [prefix + name, answers[name]];
    const error = isBlank(value) && !touched.includes(path) ? undefined : errors[path];
    const hint = (
      <Text variant="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
        {error ?? field.help}
      </Text>
    );
    return (
      <View
        key={name}
        style={{ flexGrow: 1, flexShrink: 1, flexBasis: takesLine(field) ? '100%' : 156, gap: 4 }}
      >
        <Text variant="label">{field.label}</Text>
        {field.kind === 'rows' ? (
          <>
            {hint}
            <Rows
              field={field}
              value={value}
              path={path}
              errors={errors}
              onChange={(rows) => set(path, rows)}
              renderRow={(row, index, earlier) => (
                <Form
                  fields={field.row}
                  inputs={row}
                  calculator={calculator}
                  prefix={`${path}.${index}.`}
                  earlierRows={earlier}
                />
              )}
            />
          </>
        ) : (
          <>
            <Control
              field={field}
              value={value}
              siblings={answers}
              testID={`field-${path}`}
              isInvalid={!!error}
              earlierRows={earlierRows}
              onChange={(next) => set(path, next)}
            />
            {hint}
          </>
        )}
      </View>
    );
  }

  const more = shown.filter(([, field]) => field.more);
  const changed = more.filter(
    ([name, field]) =>
      !isBlank(answers[name]) && String(answers[name]) !== String(defaultOf(field, answers)),
  );
  // An error opens the fold, which then stays open while the user mends it.
  if (!showsMore && more.some(([name]) => errors[prefix + name])) setShowsMore(true);
  return (
    <View style={[layout.wrap, { rowGap: 12 }]}>
      {shown.filter(([, field]) => !field.more).map(renderField)}
      {more.length > 0 && (
        <Tap
          aria-expanded={showsMore}
          onPress={() => setShowsMore(!showsMore)}
          style={[layout.target, layout.row, { width: '100%' }]}
        >
          <Text variant="strong" color="accent">
            More options {showsMore ? '▴' : '▾'}
          </Text>
          <Text variant="small" style={layout.fill}>
            {changed.length > 0
              ? `Changed: ${changed.map(([, field]) => field.label).join(', ')}`
              : moreHint}
          </Text>
        </Tap>
      )}
      {showsMore && more.map(renderField)}
    </View>
  );
}
