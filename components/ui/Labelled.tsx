import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { Text } from './Text';
import { layout, TARGET, useColors } from './theme';

type Caption = { label: string; help?: string; error?: string };

const styles = StyleSheet.create({
  stack: { gap: 4 },
  toggle: { minHeight: TARGET },
  passive: { flex: 1, pointerEvents: 'none' },
  track: { height: 31 },
});

export const Hint = ({ help, error }: Omit<Caption, 'label'>) =>
  error ? (
    <Text variant="small" color="danger" role="alert">
      {error}
    </Text>
  ) : (
    !!help && <Text variant="small">{help}</Text>
  );

/** A control under its label, with its help or error beneath. */
export const Labelled = ({ label, children, ...hint }: Caption & { children: ReactNode }) => (
  <View style={styles.stack}>
    <Text variant="label">{label}</Text>
    {children}
    <Hint {...hint} />
  </View>
);

/** A switch beside its label. The whole line takes the tap. */
export function Toggle({
  label,
  isOn,
  onChange,
  testID,
  ...hint
}: Caption & { isOn: boolean; onChange: (isOn: boolean) => void; testID?: string }) {
  const { answer, border, onAnswer } = useColors();
  const webOnly = { activeThumbColor: onAnswer };
  return (
    <View style={[layout.row, styles.toggle]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => onChange(!isOn)}
      />
      <View style={styles.passive}>
        <Text variant="label">{label}</Text>
        <Hint {...hint} />
      </View>
      <Switch
        aria-label={label}
        testID={testID}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ true: answer, false: border }}
        thumbColor={onAnswer}
        style={styles.track}
        {...webOnly}
      />
    </View>
  );
}
