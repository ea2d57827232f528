import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useCalculator, useView } from '@/hooks/useCalculator';
import { siblingsOf } from '@/utils/tools/catalog';
import { EditionChip } from '../ui/EditionChip';
import { Fold } from '../ui/Fold';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';

/** Switches between sibling tools, which share one draft. */
export function ModeSelector() {
  const { def } = useCalculator();
  const modes = siblingsOf(def).map(({ id, mode = id }) => ({ value: id, label: mode }));
  return (
    modes.length > 0 && (
      <Segmented
        label="Mode"
        testID="mode"
        options={modes}
        value={def.id}
        onChange={(id) => router.setParams({ id })}
      />
    )
  );
}

/** Beside the tool list, which has a chip of its own, only a calculation with its own edition needs one. */
export function CalculatorEdition({ isBesideList }: { isBesideList: boolean }) {
  const { setEdition } = useCalculator();
  const { edition, hasOwn } = useView(({ edition, draft }) => ({
    edition,
    hasOwn: !!draft.edition,
  }));
  return (!isBesideList || hasOwn) && <EditionChip edition={edition} onChange={setEdition} />;
}

export function Tips() {
  const { tips } = useCalculator().tool;
  const [isOpen, setOpen] = useState(false);
  return (
    tips && (
      <View style={{ gap: 8 }}>
        <Fold label="Good to know" isOpen={isOpen} onChange={setOpen} />
        {isOpen && tips.map((tip) => <Text key={tip}>{tip}</Text>)}
      </View>
    )
  );
}
