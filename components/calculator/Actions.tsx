import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useCalculator, useView } from '@/hooks/useCalculator';
import { setDraft } from '@/hooks/useDrafts';
import { share } from '@/hooks/useToast';
import { withDefaults } from '@/utils/form/edit';
import { summaryText } from '@/utils/summary';
import { SaveSheet, type Unsaved } from '../projects/SaveSheet';
import { ActionBar } from '../ui/ActionBar';

export const Actions = memo(function Actions() {
  const { def, tool, draftKey, saved, read, reset, offerUndo } = useCalculator();
  const hasAnswer = useView(({ outcome }) => outcome.ok);
  const [saving, setSaving] = useState<Unsaved>();

  function shareAnswer() {
    const { outcome, edition, inputs } = read();
    if (outcome.ok) void share(summaryText({ def, tool, edition, inputs, outcome }, saved?.name));
  }

  function startSaving() {
    const { outcome, edition, inputs } = read();
    if (outcome.ok)
      setSaving({
        toolId: def.id,
        codeEdition: edition,
        inputs: withDefaults(tool.fields, inputs),
        resultSummary: outcome.headline,
      });
  }

  /** A reopened calculation carries on as the record just written, update or copy. */
  function finishSaving(calcId: string) {
    setSaving(undefined);
    if (!saved) return;
    setDraft(draftKey, undefined);
    router.setParams({ calc: calcId });
  }

  function startOver() {
    offerUndo(saved ? 'Back to what was saved' : 'Form reset');
    reset();
  }

  return (
    <>
      <ActionBar
        actions={[
          { label: 'Reset', onPress: startOver },
          { label: 'Share', disabled: !hasAnswer, onPress: shareAnswer },
          { label: 'Save', disabled: !hasAnswer, onPress: startSaving },
        ]}
      />
      {saving && (
        <SaveSheet
          calc={saving}
          saved={saved}
          onSaved={finishSaving}
          onClose={() => setSaving(undefined)}
        />
      )}
    </>
  );
});
