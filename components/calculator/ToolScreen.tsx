import { useLocalSearchParams } from 'expo-router';
import { linkedKey, savedKey } from '@/hooks/useDrafts';
import { useProjects } from '@/hooks/useProjects';
import { toolFor } from '@/utils/summary';
import { findToolDef } from '@/utils/tools/catalog';
import { findTool } from '@/utils/tools/registry';
import { ReadOnlyCalc } from '../projects/ReadOnlyCalc';
import { Message } from '../ui/Screen';
import { CalculatorScreen } from './CalculatorScreen';

function OpenSaved({ calcId, toolId }: { calcId: string; toolId: string }) {
  const { status, projects } = useProjects();
  const saved = projects.flatMap(({ calcs }) => calcs).find(({ id }) => id === calcId);
  if (!saved)
    return (
      <Message
        title="Saved calculation"
        text={status === 'loading' ? 'Opening…' : 'It was not found. Go back and pick another.'}
      />
    );
  const own = toolFor(saved);
  if (!own) return <ReadOnlyCalc calc={saved} />;

  const [def, tool] = [findToolDef(toolId), findTool(toolId)];
  const isSibling = def && tool && def.family && def.family === own.def.family;
  const opened = isSibling ? { def, tool } : own;
  const key = savedKey(calcId);
  return (
    <CalculatorScreen key={key} def={opened.def} tool={opened.tool} draftKey={key} saved={saved} />
  );
}

export function ToolScreen() {
  const { id, calc, draft } = useLocalSearchParams<{ id: string; calc?: string; draft?: string }>();
  if (calc) return <OpenSaved calcId={calc} toolId={id} />;
  const [def, tool] = [findToolDef(id), findTool(id)];
  if (!def || !tool)
    return (
      <Message
        title="Not found"
        text="There is no such tool. Go back and pick one from the list."
      />
    );
  const isLinked = draft === linkedKey(id);
  const key = isLinked ? draft : (def.family ?? id);
  return <CalculatorScreen key={key} def={def} tool={tool} draftKey={key} isLinked={isLinked} />;
}
