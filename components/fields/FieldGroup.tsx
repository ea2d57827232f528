import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useView } from '@/hooks/useCalculator';
import type { Field as AnyField, Fields, Option } from '@/types/field';
import { isWithin } from '@/utils/form/edit';
import { isOnPage } from '@/utils/form/pages';
import { defaultOf, isBlank } from '@/utils/form/resolve';
import { Fold } from '../ui/Fold';
import { textRoom } from '../ui/theme';
import { segmentsOf } from './ChoiceControl';
import { Field } from './Field';
import { Rows } from './Rows';

type Props = {
  fields: Fields;
  prefix: string;
  page?: string;
  moreHint?: string;
  earlierRows?: Option[];
};

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 8,
    rowGap: 12,
  },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(156) },
  whole: { width: '100%' },
});

function takesLine(field: AnyField) {
  if (field.kind === 'rows' || field.kind === 'toggle' || field.wide) return true;
  if (field.kind === 'number') return field.unit === 'inches' || !!field.presets;
  return field.kind === 'choice' && (segmentsOf(field)?.letters ?? 0) > 18;
}

/** The fields of a form or of one row. It re-renders only when which of them apply changes. */
export const FieldGroup = memo(function FieldGroup({
  fields,
  prefix,
  page,
  moreHint,
  earlierRows,
}: Props) {
  const [showsMore, setShowsMore] = useState(false);
  const applying = useView((view) => view.group(fields, prefix).shown.map(([name]) => name));
  const shown = Object.entries(fields).filter(
    ([name, field]) => applying.includes(name) && isOnPage(field, page),
  );
  const more = shown.filter(([, field]) => field.more);
  const { changed, hasError } = useView((view) => {
    const { answers } = view.group(fields, prefix);
    const paths = Object.keys(view.errors);
    return {
      changed: more
        .filter(
          ([name, field]) =>
            !isBlank(answers[name]) && String(answers[name]) !== String(defaultOf(field, answers)),
        )
        .map(([, field]) => field.label)
        .join(', '),
      hasError: more.some(([name]) => paths.some((path) => isWithin(path, prefix + name))),
    };
  });
  // An error opens the fold, which then stays open while the user mends it.
  if (hasError && !showsMore) setShowsMore(true);

  const renderField = ([name, field]: [string, AnyField]) => (
    <View key={name} style={takesLine(field) ? styles.whole : styles.half}>
      {field.kind === 'rows' ? (
        <Rows
          fields={fields}
          prefix={prefix}
          name={name}
          field={field}
          page={page}
          Group={FieldGroup}
        />
      ) : (
        <Field
          fields={fields}
          prefix={prefix}
          name={name}
          field={field}
          earlierRows={earlierRows}
        />
      )}
    </View>
  );
  return (
    <View style={styles.group}>
      {shown.filter(([, field]) => !field.more).map(renderField)}
      {more.length > 0 && (
        <Fold
          label="More options"
          hint={changed ? `Changed: ${changed}` : moreHint}
          isOpen={showsMore}
          onChange={setShowsMore}
        />
      )}
      {showsMore && more.map(renderField)}
    </View>
  );
});
