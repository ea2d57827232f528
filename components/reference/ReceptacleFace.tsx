import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Slot } from '@/types/reference';
import { useColors } from '../ui/theme';

const GROUND_RADIUS = 0.135;

function pathOf({ center, lines = [] }: Slot) {
  if (!center) return lines.map(([x1, y1, x2, y2]) => `M${x1} ${y1}L${x2} ${y2}`).join('');
  const [x = 0, y = 0] = center;
  const r = GROUND_RADIUS;
  return `M${x - r} ${y - r}h${2 * r}v${r}a${r} ${r} 0 0 1 ${-2 * r} 0Z`;
}

export function ReceptacleFace({ slots }: { slots: Slot[] }) {
  const { ink, border, ground } = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={slots.map(({ role, position }) => `${role} ${position}`).join(', ')}
    >
      <Svg aria-hidden width={72} height={72} viewBox="-1.05 -1.05 2.1 2.1">
        <Circle r={1} fill={ground} stroke={border} strokeWidth={0.04} />
        {slots.map((slot, index) => (
          <Path
            key={index}
            d={pathOf(slot)}
            fill={slot.center ? ink : 'none'}
            stroke={ink}
            strokeWidth={slot.center ? 0 : 0.11}
            strokeLinecap="square"
          />
        ))}
      </Svg>
    </View>
  );
}
