import { useSettings } from '@/hooks/useSettings';
import { share } from '@/hooks/useToast';
import type { SavedCalc } from '@/types/saved';
import { describeUnknown } from '@/utils/form/describe';
import { savedText } from '@/utils/summary';
import { findToolDef } from '@/utils/tools/catalog';
import { Button } from '../ui/Button';
import { Card, Line } from '../ui/Card';
import { Message } from '../ui/Screen';
import { Text } from '../ui/Text';

export const ReadOnlyCalc = ({ calc }: { calc: SavedCalc }) => (
  <Message title={calc.name} text="Read-only: this version does not have its tool or its edition.">
    <Card testID="result-card">
      <Line fill="well">
        <Text variant="small">
          {findToolDef(calc.toolId)?.title ?? calc.toolId}, NEC {calc.codeEdition}
        </Text>
        <Text testID="result-headline" variant="title">
          {calc.resultSummary}
        </Text>
      </Line>
      {describeUnknown(calc.inputs).map((line, index) => (
        <Line key={index}>
          <Text>{line}</Text>
        </Line>
      ))}
    </Card>
    <Button label="Share" onPress={() => share(savedText(calc, useSettings.getState()))} />
  </Message>
);
