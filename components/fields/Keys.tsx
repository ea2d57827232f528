import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { textRoom } from '../ui/theme';

/** `change` gives the field's new value from its number. */
export type Key = { text: string; change: (number: number) => unknown };

type Props = { label: string; keys: Key[]; chosen?: Key; rewrite: (change: Key['change']) => void };

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  key: { flexGrow: 1, flexBasis: textRoom(40), paddingHorizontal: 0 },
});

/** A row of keys under the field named `label`. */
export const Keys = memo(function Keys({ label, keys, chosen, rewrite }: Props) {
  return (
    <View style={styles.keys}>
      {keys.map((key) => (
        <Button
          key={key.text}
          label={key.text}
          aria-label={`${label}: ${key.text}`}
          look={key === chosen ? 'primary' : 'key'}
          style={styles.key}
          onPress={() => rewrite(key.change)}
        />
      ))}
    </View>
  );
});
