import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { View } from 'react-native';
import { saveCalc, useProjects } from '@/hooks/useProjects';
import { showSaveFailure, showToast } from '@/hooks/useToast';
import type { SavedCalc } from '@/types/saved';
import { nameProblem } from '@/utils/form/name';
import { Button } from '../ui/Button';
import { Input } from '../ui/Input';
import { Picker } from '../ui/Picker';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function NameField({
  label,
  value,
  onChange,
  isChecked,
}: {
  label: string;
  value: string;
  onChange: (name: string) => void;
  isChecked: boolean;
}) {
  const problem = isChecked ? nameProblem(value) : undefined;
  return (
    <View style={{ gap: 4 }}>
      <Text variant="label">{label}</Text>
      <Input aria-label={label} value={value} onChangeText={onChange} isInvalid={!!problem} />
      {problem && (
        <Text role="alert" variant="small" color="danger">
          {problem}
        </Text>
      )}
    </View>
  );
}

export function SaveSheet({
  calc,
  onClose,
}: {
  calc: Pick<SavedCalc, 'toolId' | 'codeEdition' | 'inputs' | 'resultSummary'>;
  onClose: () => void;
}) {
  const { projects } = useProjects();
  // Kept across retries and double taps, so that each makes one record.
  const [ids] = useState(() => ({ calc: randomUUID(), project: randomUUID() }));
  const [name, setName] = useState('');
  const [projectName, setProjectName] = useState('');
  const [projectId, setProjectId] = useState(ids.project);
  const [isChecked, setChecked] = useState(false);
  const chosen = projects.find(({ id }) => id === projectId);

  function save() {
    setChecked(true);
    const project = chosen ??
      projects.find((each) => each.name === projectName.trim()) ?? {
        id: ids.project,
        name: projectName.trim(),
      };
    if (nameProblem(name) || (!chosen && nameProblem(project.name))) return;
    saveCalc(project, { ...calc, id: ids.calc, name: name.trim() }).then(() => {
      onClose();
      showToast(`Saved to ${project.name}`);
    }, showSaveFailure);
  }

  return (
    <Sheet title="Save calculation" onClose={onClose}>
      <NameField label="Name" value={name} onChange={setName} isChecked={isChecked} />
      <Text variant="label">Project</Text>
      <Picker
        label="Project"
        value={projectId}
        onChange={setProjectId}
        isBlank={false}
        shown={chosen?.name ?? 'New project'}
        options={[
          { value: ids.project, label: 'New project' },
          ...projects
            .filter(({ id }) => id !== ids.project)
            .map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      {!chosen && (
        <NameField
          label="New project name"
          value={projectName}
          onChange={setProjectName}
          isChecked={isChecked}
        />
      )}
      <Button look="primary" label="Save to project" onPress={save} />
    </Sheet>
  );
}
