import { useState } from 'react';
import { type Edition, EDITIONS } from '@/utils/code/editions/years';
import { Tap } from './Button';
import { Caret } from './Caret';
import { Segmented } from './Segmented';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { layout, useColors } from './theme';

const OPTIONS = EDITIONS.map((value) => ({ value, label: value }));

export function EditionChip({
  edition,
  onChange,
}: {
  edition: Edition;
  onChange: (edition: Edition) => void;
}) {
  const { border, surface } = useColors();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tap
        style={[
          layout.control,
          layout.row,
          {
            borderRadius: 24,
            paddingHorizontal: 12,
            borderColor: border,
            backgroundColor: surface,
          },
        ]}
        onPress={() => setOpen(true)}
      >
        <Text variant="strong">NEC {edition}</Text>
        <Caret color="ink" />
      </Tap>
      {isOpen && (
        <Sheet title="Code edition" onClose={() => setOpen(false)}>
          <Segmented
            label="Code edition"
            options={OPTIONS}
            value={edition}
            onChange={(next) => {
              setOpen(false);
              onChange(next);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
