import { ToolList } from '@/components/tool-list/ToolList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { layout, useIsWide } from '@/components/ui/theme';

export default function Home() {
  if (!useIsWide()) return <ToolList />;
  return (
    <Screen title="Pick a tool">
      <Text color="muted" style={layout.page}>
        Choose one from the list. The answer and its work appear as you type.
      </Text>
    </Screen>
  );
}
