import { Tap } from './Button';
import { Caret } from './Caret';
import { Text } from './Text';
import { layout } from './theme';

type Props = { label: string; hint?: string; isOpen: boolean; onChange: (isOpen: boolean) => void };

/** The line that opens and closes what follows it. */
export const Fold = ({ label, hint, isOpen, onChange }: Props) => (
  <Tap
    aria-expanded={isOpen}
    onPress={() => onChange(!isOpen)}
    style={[
      layout.target,
      layout.row,
      {
        width: '100%',
        flexWrap: 'wrap',
        alignContent: 'center',
        justifyContent: 'flex-start',
        rowGap: 0,
      },
    ]}
  >
    <Text variant="strong" color="accent">
      {label}
    </Text>
    <Caret color="accent" isUp={isOpen} />
    {!!hint && (
      <Text variant="small" style={{ flexShrink: 1 }}>
        {hint}
      </Text>
    )}
  </Tap>
);
