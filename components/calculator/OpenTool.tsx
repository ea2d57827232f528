import { useProjects } from '@/hooks/useProjects';
import type { SavedCalc } from '@/types/saved';
import { findToolDef, supports } from '@/utils/tools/catalog';
import { findTool } from '@/utils/tools/registry';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';
import { CalculatorScreen } from './CalculatorScreen';

const Message = ({ title, text }: { title: string; text: string }) => (
  <Screen title={title} hasBack>
    <Text style={layout.page}>{text}</Text>
  </Screen>
);

export function OpenTool({
  id,
  draftKey,
  saved,
}: {
  id: string;
  draftKey: string;
  saved?: SavedCalc;
}) {
  const [def, tool] = [findToolDef(id), findTool(id)];
  if (def && tool && (!saved || supports(def, saved.codeEdition)))
    return (
      <CalculatorScreen key={draftKey} def={def} tool={tool} draftKey={draftKey} saved={saved} />
    );
  if (!saved)
    return (
      <Message
        title="Not found"
        text="There is no such tool. Go back and pick one from the list."
      />
    );
  const inputs = JSON.stringify(saved.inputs, null, 2);
  return (
    <Message
      title={saved.name}
      text={`Read-only: this version lacks its tool or edition.\n\nNEC ${saved.codeEdition}: ${saved.resultSummary}\n\n${inputs}`}
    />
  );
}

export function OpenSaved({ id }: { id: string }) {
  const { status, calcs } = useProjects();
  const saved = calcs.find((calc) => calc.id === id);
  if (saved) return <OpenTool id={saved.toolId} draftKey={`saved-${id}`} saved={saved} />;
  return (
    <Message
      title="Saved calculation"
      text={status === 'loading' ? 'Opening…' : 'It was not found. Go back and pick another.'}
    />
  );
}
