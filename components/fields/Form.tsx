import { memo, useState } from 'react';
import { View } from 'react-native';
import { useCalculator, useView } from '@/hooks/useCalculator';
import { pageAt, pagesOf } from '@/utils/form/pages';
import { Button } from '../ui/Button';
import { TabBar } from '../ui/TabBar';
import { layout } from '../ui/theme';
import { FieldGroup } from './FieldGroup';

/** A tool's whole form, in steps if it has them. */
export const Form = memo(function Form({ onTurnPage }: { onTurnPage: () => void }) {
  const { fields, moreHint } = useCalculator().tool;
  const pages = pagesOf(fields);
  const [page, setPage] = useState(pages[0]);
  // The step follows the row being edited, which a change of kind can move to another.
  const edited = useView(({ inputs, draft }) =>
    pageAt(fields, inputs, draft.touched.at(-1)?.split('.') ?? []),
  );
  const [followed, setFollowed] = useState(edited);
  if (edited !== followed) {
    setFollowed(edited);
    if (edited) setPage(edited);
  }
  const unfinished = useView(({ errors, inputs }) =>
    pages.filter((each) =>
      Object.keys(errors).some((path) => pageAt(fields, inputs, path.split('.')) === each),
    ),
  );
  const group = <FieldGroup fields={fields} prefix="" page={page} moreHint={moreHint} />;
  if (page === undefined) return group;

  const next = pages[pages.indexOf(page) + 1];
  return (
    <View style={layout.stack}>
      <TabBar
        label="Steps"
        edge="Bottom"
        tabs={pages.map((value) => ({
          value,
          label: value !== page && unfinished.includes(value) ? `${value} ⚠` : value,
        }))}
        current={page}
        onChange={setPage}
      />
      {group}
      {next && (
        <Button
          label={`Next: ${next}`}
          onPress={() => {
            setPage(next);
            onTurnPage();
          }}
        />
      )}
    </View>
  );
});
