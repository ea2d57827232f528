import { router, useLocalSearchParams } from 'expo-router';
import { RecordList } from '@/components/projects/RecordList';
import { Screen } from '@/components/ui/Screen';
import { useProjects } from '@/hooks/useProjects';

export default function ProjectDetail() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { projects, calcs } = useProjects();
  return (
    <Screen title={projects.find((project) => project.id === id)?.name ?? 'Project'} hasBack>
      <RecordList
        records={calcs.filter(({ projectId }) => projectId === id)}
        emptyText="Nothing here yet. Open a tool and tap Save."
        describe={(calc) => `${calc.resultSummary} · NEC ${calc.codeEdition}`}
        onOpen={(calc) =>
          router.push({ pathname: '/tool/[id]', params: { id: calc.toolId, calc: calc.id } })
        }
      />
    </Screen>
  );
}
