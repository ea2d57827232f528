import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Text } from './Text';
import { font, layout, textRoom, useColors } from './theme';

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { width: '100%', paddingHorizontal: 14, paddingVertical: 6, fontSize: font(18) },
  unit: { position: 'absolute', right: 14, pointerEvents: 'none' },
});

export function Input({
  unit,
  isInvalid,
  style,
  ...props
}: TextInputProps & { unit?: string; isInvalid?: boolean }) {
  const { ink, muted, surface, danger, border } = useColors();
  return (
    <View style={styles.frame}>
      <TextInput
        autoCorrect={false}
        autoComplete="off"
        placeholderTextColor={muted}
        aria-invalid={isInvalid}
        {...props}
        style={[
          layout.control,
          styles.input,
          { color: ink, backgroundColor: surface, borderColor: isInvalid ? danger : border },
          !!unit && { paddingRight: textRoom(18 + 8 * unit.length) },
          style,
        ]}
      />
      {!!unit && (
        <Text color="muted" style={styles.unit}>
          {unit}
        </Text>
      )}
    </View>
  );
}
