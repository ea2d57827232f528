import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { create } from 'zustand';
import { commit, useProjects } from '@/hooks/useProjects';
import { showToast } from '@/hooks/useToast';
import type { SavedCalc } from '@/types/saved';
import { nameProblem } from '@/utils/form/name';
import { type NewCalc, saveCalc } from '@/utils/storage/projects';
import { Button } from '../ui/Button';
import { Labelled } from '../ui/Labelled';
import { Picker } from '../ui/Picker';
import { Sheet } from '../ui/Sheet';
import { NameField } from './NameField';

export type Unsaved = Omit<NewCalc, 'id' | 'name'>;

type Props = {
  calc: Unsaved;
  saved?: SavedCalc;
  onSaved: (calcId: string) => void;
  onClose: () => void;
};

/** One job's calculations are saved one after another, so the next starts in the same project. */
const useLastProject = create<{ id?: string }>(() => ({}));

export function SaveSheet({ calc, saved, onSaved, onClose }: Props) {
  const { projects, status } = useProjects();
  // Kept across retries and double taps, so that each makes one record.
  const [newIds] = useState(() => ({ calc: randomUUID(), project: randomUUID() }));
  const [name, setName] = useState(saved?.name ?? '');
  const [projectName, setProjectName] = useState('');
  const [projectId, setProjectId] = useState(saved?.projectId ?? useLastProject.getState().id);
  const [isChecked, setChecked] = useState(false);
  // A failed save may have made the new project, which stays "New project" for the retry.
  const others = projects.filter(({ id }) => id !== newIds.project);
  const chosen = others.find(({ id }) => id === projectId);

  async function save(id: string) {
    setChecked(true);
    const typed = { id: newIds.project, name: projectName.trim() };
    if (nameProblem(name) || (!chosen && nameProblem(typed.name))) return;
    const project = chosen ?? others.find((each) => each.name === typed.name) ?? typed;
    if (!(await commit(saveCalc(project, { ...calc, id, name: name.trim() })))) return;
    useLastProject.setState({ id: project.id });
    onSaved(id);
    showToast(`Saved to ${project.name}`);
  }

  const saveMain = () => save(saved?.id ?? newIds.calc);
  const common = { isChecked, onSubmitEditing: saveMain };
  return (
    <Sheet title="Save calculation" holdsText onClose={onClose}>
      <NameField label="Name" value={name} onChangeText={setName} autoFocus={!saved} {...common} />
      <Labelled label="Project">
        <Picker
          label="Project"
          value={chosen?.id ?? newIds.project}
          onChange={setProjectId}
          options={[
            { value: newIds.project, label: 'New project' },
            ...others.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      </Labelled>
      {!chosen && (
        <NameField
          label="New project name"
          value={projectName}
          onChangeText={setProjectName}
          {...common}
        />
      )}
      <Button
        look="primary"
        label={saved ? 'Update' : 'Save to project'}
        disabled={status === 'loading'}
        onPress={saveMain}
      />
      {saved && <Button label="Save as a copy" onPress={() => save(newIds.calc)} />}
    </Sheet>
  );
}
