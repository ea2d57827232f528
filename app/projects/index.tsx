import { router } from 'expo-router';
import { RecordList } from '@/components/projects/RecordList';
import { Tabs } from '@/components/tool-list/Tabs';
import { Screen } from '@/components/ui/Screen';
import { useIsWide } from '@/components/ui/theme';
import { useProjects } from '@/hooks/useProjects';
import { plural } from '@/utils/format/words';
import { withOrphans } from '@/utils/storage/records';

export default function Projects() {
  const { projects, calcs } = useProjects();
  const isWide = useIsWide();
  return (
    <Screen title="Projects">
      <RecordList
        records={withOrphans(projects, calcs)}
        emptyText="No projects yet — save a calculation to start"
        describe={({ id }) =>
          plural(calcs.filter(({ projectId }) => projectId === id).length, 'calculation')
        }
        onOpen={({ id }) => router.push({ pathname: '/projects/[id]', params: { id } })}
      />
      {!isWide && <Tabs />}
    </Screen>
  );
}
