import { useLocalSearchParams } from 'expo-router';
import { OpenSaved, OpenTool } from '@/components/calculator/OpenTool';

export default function ToolRoute() {
  const { id, calc, draft } = useLocalSearchParams<{ id: string; calc?: string; draft?: string }>();
  return calc ? (
    <OpenSaved id={calc} />
  ) : (
    <OpenTool id={id} draftKey={draft === `linked-${id}` ? draft : id} />
  );
}
