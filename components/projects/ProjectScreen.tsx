import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useProjects } from '@/hooks/useProjects';
import { useSettings } from '@/hooks/useSettings';
import { share } from '@/hooks/useToast';
import { plural } from '@/utils/format/words';
import { deleteCalc, deleteProject, renameCalc, renameProject } from '@/utils/storage/projects';
import { type Filed, newestFirst } from '@/utils/storage/records';
import { projectText } from '@/utils/summary';
import { ActionBar } from '../ui/ActionBar';
import { goBack, Message, Screen } from '../ui/Screen';
import { layout } from '../ui/theme';
import { type CalcAction, CalcCard } from './CalcCard';
import { DeleteDialog, RenameDialog } from './dialogs';
import { RecordList } from './RecordList';

function CalcDialog({ kind, calc: { id, name }, onClose }: CalcAction & { onClose: () => void }) {
  const common = { noun: 'calculation' as const, onClose };
  return kind === 'rename' ? (
    <RenameDialog {...common} name={name} rename={(next) => renameCalc(id, next)} />
  ) : (
    <DeleteDialog {...common} what={`“${name}”`} remove={() => deleteCalc(id)} />
  );
}

function ProjectActions({ id, name, calcs }: Filed) {
  const [dialog, setDialog] = useState<'rename' | 'delete'>();
  const common = { noun: 'project' as const, onClose: () => setDialog(undefined) };
  const shareAll = () => share(projectText(name, calcs, useSettings.getState()));
  return (
    <>
      <ActionBar
        actions={[
          {
            label: 'Delete',
            'aria-label': 'Delete this project',
            onPress: () => setDialog('delete'),
          },
          {
            label: 'Rename',
            'aria-label': 'Rename this project',
            onPress: () => setDialog('rename'),
          },
          { label: 'Share all', disabled: calcs.length === 0, onPress: shareAll },
        ]}
      />
      {dialog === 'rename' && (
        <RenameDialog {...common} name={name} rename={(next) => renameProject(id, next)} />
      )}
      {dialog === 'delete' && (
        <DeleteDialog
          {...common}
          what={
            calcs.length > 0
              ? `“${name}” and its ${plural(calcs.length, 'calculation')}`
              : `“${name}”`
          }
          remove={() => deleteProject(id).then(() => goBack('/projects'))}
        />
      )}
    </>
  );
}

export function ProjectScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { projects, status } = useProjects();
  const project = projects.find((each) => each.id === id);
  const calcs = useMemo(() => newestFirst(project?.calcs ?? []), [project]);
  const [action, setAction] = useState<CalcAction>();
  if (!project)
    return (
      <Message
        title="Project"
        text={status === 'loading' ? 'Opening…' : 'It was not found. Go back and pick another.'}
      />
    );
  return (
    <Screen title={project.name} hasBack>
      <GestureHandlerRootView style={layout.fill}>
        <RecordList
          records={calcs}
          emptyText="Nothing here yet. Open a tool and tap Save."
          renderRecord={(calc) => <CalcCard calc={calc} onAction={setAction} />}
        />
      </GestureHandlerRootView>
      <ProjectActions {...project} calcs={calcs} />
      {action && <CalcDialog {...action} onClose={() => setAction(undefined)} />}
    </Screen>
  );
}
