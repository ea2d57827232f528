import { View } from 'react-native';
import type { Option } from '@/types/field';
import { Tap } from './Button';
import { Text } from './Text';
import { layout, useColors } from './theme';

type Props = {
  label: string;
  tabs: Option<string>[];
  current: string;
  /** The side that the rule is drawn on. */
  edge: 'Top' | 'Bottom';
  onChange: (value: string) => void;
};

export function TabBar({ label, tabs, current, edge, onChange }: Props) {
  const { accent, line } = useColors();
  return (
    <View role="tablist" aria-label={label} style={{ flexDirection: 'row', flexWrap: 'wrap' }}>
      {tabs.map(({ value, label }) => (
        <Tap
          key={value}
          role="tab"
          aria-selected={value === current}
          onPress={() => onChange(value)}
          style={[
            layout.target,
            {
              flexGrow: 1,
              minHeight: 52,
              paddingHorizontal: 2,
              [`border${edge}Width`]: 3,
              borderColor: value === current ? accent : line,
            },
          ]}
        >
          <Text variant="label" color={value === current ? 'accent' : 'muted'}>
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
