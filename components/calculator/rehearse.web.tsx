import { startTransition, useEffect } from 'react';
import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { certain } from '@/utils/arithmetic';
import { findToolDef } from '@/utils/tools/catalog';
import { findTool } from '@/utils/tools/registry';
import { CalculatorScreen } from './CalculatorScreen';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const TOOL_IDS = ['gec', 'ampacity'];

function Rehearsal({ onDone }: { onDone: () => void }) {
  useEffect(() => void setTimeout(onDone), [onDone]);
  return (
    <SafeAreaInsetsContext value={NO_INSETS}>
      {TOOL_IDS.map((id) => (
        <CalculatorScreen
          key={id}
          def={certain(findToolDef(id))}
          tool={certain(findTool(id))}
          draftKey="rehearsal"
        />
      ))}
    </SafeAreaInsetsContext>
  );
}

/** Draws calculators off the page while the list sits idle, so the first tap finds their code compiled. */
export function rehearse() {
  if (location.pathname !== '/') return;
  const root = createRoot(document.createElement('div'));
  startTransition(() => root.render(<Rehearsal onDone={() => root.unmount()} />));
}
