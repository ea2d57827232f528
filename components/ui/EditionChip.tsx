import { useState } from 'react';
import { type Edition, EDITIONS } from '@/utils/code/editions/years';
import { Button } from './Button';
import { Segmented } from './Segmented';
import { Sheet } from './Sheet';

const OPTIONS = EDITIONS.map((value) => ({ value, label: value }));

export function EditionChip({
  edition,
  onChange,
}: {
  edition: Edition;
  onChange: (edition: Edition) => void;
}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label={`NEC ${edition} ▾`}
        style={{ borderRadius: 24, paddingHorizontal: 12 }}
        onPress={() => setOpen(true)}
      />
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
