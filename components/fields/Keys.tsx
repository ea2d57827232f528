import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { textRoom } from '../ui/theme';

type Props = { label: string; texts: string[]; chosen?: string; onPress: (text: string) => void };

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  key: { flexGrow: 1, flexBasis: textRoom(40), paddingHorizontal: 0 },
});

/** A row of keys under the field named `label`. */
export const Keys = memo(function Keys({ label, texts, chosen, onPress }: Props) {
  return (
    <View style={styles.keys}>
      {texts.map((text) => (
        <Button
          key={text}
          label={text}
          aria-label={`${label}: ${text}`}
          look={text === chosen ? 'primary' : 'key'}
          style={styles.key}
          onPress={() => onPress(text)}
        />
      ))}
    </View>
  );
});
