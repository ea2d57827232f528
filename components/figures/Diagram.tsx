import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { Figure } from '@/types/figure';
import { ElectrodeDiagram } from './ElectrodeDiagram';
import { TapsDiagram } from './TapsDiagram';

// Eight columns fit a phone; more scroll.
const NARROWEST_COLUMN = 39;
const MARGIN = 12;

export function Diagram({ figure }: { figure: Figure }) {
  const [room, setRoom] = useState(0);
  const columns = figure.kind === 'taps' ? figure.taps.length : figure.electrodes.length;
  const size = { width: Math.max(room, columns * NARROWEST_COLUMN + 2 * MARGIN), margin: MARGIN };
  return (
    <View
      accessible
      role="img"
      aria-label={figure.description}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      <ScrollView horizontal>
        {figure.kind === 'taps' ? (
          <TapsDiagram figure={figure} {...size} />
        ) : (
          <ElectrodeDiagram figure={figure} {...size} />
        )}
      </ScrollView>
    </View>
  );
}
