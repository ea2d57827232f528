import { G, Path, Rect, Text } from 'react-native-svg';
import type { DrawnWire, ElectrodeType } from '@/types/figure';
import { METAL_SYMBOLS } from '@/utils/format/wire';
import { useColors } from '../ui/theme';

type At = { x: number; y: number };

/** Each starts at its clamp, 14 above grade. */
const SYMBOLS: Record<ElectrodeType, string> = {
  rod: 'M0 0V46',
  water: 'M-13 0H4V32H15',
  concrete: 'M0 0V36M-8 36H8M-14 22H14V44H-14Z',
  steel: 'M-9 0H9M0 0V42M-9 42H9',
  ring: 'M0 0V26a13 8 0 1 0 0.1 0',
  other: 'M0 0V26M-13 26H13M-8 34H8M-3 42H3',
};
export const EARTH_HEIGHT = 82;

export function Label({ text, isBold, ...at }: At & { text: string; isBold?: boolean }) {
  const { ink } = useColors();
  return (
    <Text
      {...at}
      fill={ink}
      fontSize={12}
      fontFamily="sans-serif"
      fontWeight={isBold ? '700' : '400'}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

export function Box({
  x,
  y,
  width,
  height,
  lines,
}: At & { width: number; height: number; lines: [string, string] }) {
  const { surface, border } = useColors();
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y}
        width={width}
        height={height}
        rx={6}
        fill={surface}
        stroke={border}
      />
      <Label x={x} y={y + height / 2 - 2} text={lines[0]} isBold />
      <Label x={x} y={y + height / 2 + 11} text={lines[1]} />
    </G>
  );
}

export const SizeTag = ({ wire, ...at }: At & { wire: DrawnWire }) => (
  <Box {...at} width={27} height={30} lines={[wire.size, METAL_SYMBOLS[wire.material]]} />
);

export function Wire({ d, isJumper }: { d: string; isJumper?: boolean }) {
  const { accent } = useColors();
  return (
    <Path
      d={d}
      stroke={accent}
      strokeWidth={2.5}
      fill="none"
      strokeDasharray={isJumper ? '5 3' : undefined}
    />
  );
}

export function Earth({ y, width }: { y: number; width: number }) {
  const { earth } = useColors();
  return <Rect y={y + 14} width={width} height={EARTH_HEIGHT - 14} fill={earth} />;
}

export function Electrode({
  x,
  y,
  type,
  name,
  isNameLow,
}: At & { type: ElectrodeType; name: string; isNameLow?: boolean }) {
  const { muted } = useColors();
  return (
    <G>
      <Path
        d={SYMBOLS[type]}
        transform={`translate(${x} ${y})`}
        stroke={muted}
        strokeWidth={3.5}
        fill="none"
      />
      <Label x={x} y={y + (isNameLow ? 75 : 61)} text={name} />
    </G>
  );
}
