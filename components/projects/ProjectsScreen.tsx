import { router } from 'expo-router';
import { useProjects } from '@/hooks/useProjects';
import { plural } from '@/utils/format/words';
import { TabScreen } from '../tool-list/Tabs';
import { Card, ListRow } from '../ui/Card';
import { dateOf, RecordList, StorageWarnings } from './RecordList';

export function ProjectsScreen() {
  const { projects } = useProjects();
  return (
    <TabScreen title="Projects">
      <StorageWarnings />
      <RecordList
        records={projects}
        emptyText="No projects yet — save a calculation to start"
        renderRecord={(project) => (
          <Card>
            <ListRow
              title={project.name}
              subtitle={plural(project.calcs.length, 'calculation')}
              aside={dateOf(project)}
              onPress={() =>
                router.push({ pathname: '/projects/[id]', params: { id: project.id } })
              }
            />
          </Card>
        )}
      />
    </TabScreen>
  );
}
