import { TextInput, type TextInputProps, View } from 'react-native';
import { Text } from './Text';
import { layout, useColors } from './theme';

export function Input({
  unit,
  isInvalid,
  style,
  ...props
}: TextInputProps & { unit?: string; isInvalid?: boolean }) {
  const colors = useColors();
  return (
    <View style={{ justifyContent: 'center' }}>
      <TextInput
        autoCorrect={false}
        placeholderTextColor={colors.muted}
        aria-invalid={isInvalid}
        {...props}
        style={[
          layout.control,
          {
            width: '100%',
            paddingHorizontal: 14,
            fontSize: 18,
            color: colors.ink,
            backgroundColor: colors.surface,
            borderColor: isInvalid ? colors.danger : colors.border,
          },
          style,
        ]}
      />
      {!!unit && (
        <Text color="muted" style={{ position: 'absolute', right: 14, pointerEvents: 'none' }}>
          {unit}
        </Text>
      )}
    </View>
  );
}
