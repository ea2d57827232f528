import { useState } from 'react';
import { commit } from '@/hooks/useProjects';
import { nameProblem } from '@/utils/form/name';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { NameField } from './NameField';

type Dialog = { noun: 'project' | 'calculation'; onClose: () => void };

export function RenameDialog({
  noun,
  name: oldName,
  rename,
  onClose,
}: Dialog & { name: string; rename: (name: string) => Promise<unknown> }) {
  const [name, setName] = useState(oldName);
  async function save() {
    if (!nameProblem(name) && (await commit(rename(name.trim())))) onClose();
  }
  return (
    <Sheet title={`Rename ${noun}`} holdsText onClose={onClose}>
      <NameField
        label="Name"
        value={name}
        isChecked
        autoFocus
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <Button look="primary" label="Save name" onPress={save} />
    </Sheet>
  );
}

export function DeleteDialog({
  noun,
  what,
  remove,
  onClose,
}: Dialog & { what: string; remove: () => Promise<unknown> }) {
  return (
    <Sheet title={`Delete ${noun}?`} onClose={onClose}>
      <Text>{what} will be deleted. This cannot be undone.</Text>
      <Button
        look="danger"
        label={`Delete ${noun}`}
        onPress={async () => (await commit(remove())) && onClose()}
      />
      <Button label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
