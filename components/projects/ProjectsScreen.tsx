import { router } from 'expo-router';
import { memo } from 'react';
import { useProjects } from '@/hooks/useProjects';
import { plural } from '@/utils/format/words';
import type { Filed } from '@/utils/storage/records';
import { TabScreen } from '../tool-list/Tabs';
import { Card, ListRow } from '../ui/Card';
import { dateOf, RecordList, StorageWarnings } from './RecordList';

const ProjectCard = memo(function ProjectCard({ project }: { project: Filed }) {
  return (
    <Card>
      <ListRow
        title={project.name}
        subtitle={plural(project.calcs.length, 'calculation')}
        aside={dateOf(project)}
        onPress={() => router.push({ pathname: '/projects/[id]', params: { id: project.id } })}
      />
    </Card>
  );
});

export function ProjectsScreen() {
  const { projects } = useProjects();
  return (
    <TabScreen title="Projects">
      <StorageWarnings />
      <RecordList
        records={projects}
        emptyText="No projects yet — save a calculation to start"
        renderRecord={(project) => <ProjectCard project={project} />}
      />
    </TabScreen>
  );
}
