import Svg, { G } from 'react-native-svg';
import type { TapsFigure } from '@/types/figure';
import { Box, Earth, EARTH_HEIGHT, Electrode, Label, SizeTag, Wire } from './parts';

const COMMON_Y = 116;
const CLAMP_Y = 172;

export function TapsDiagram({
  figure: { taps, common, electrode, enclosure },
  width,
  margin,
}: {
  figure: TapsFigure;
  width: number;
  margin: number;
}) {
  const xOf = (index: number) => margin + ((index + 0.5) * (width - 2 * margin)) / taps.length;
  const middle = width / 2;
  return (
    <Svg width={width} height={CLAMP_Y + EARTH_HEIGHT}>
      <Earth y={CLAMP_Y} width={width} />
      <Label x={middle} y={18} text={`${enclosure}s`} isBold />
      {taps.map((tap, index) => (
        <G key={index}>
          <Wire d={`M${xOf(index)} 62V${COMMON_Y}`} />
          <Box x={xOf(index)} y={26} width={31} height={36} lines={['No.', `${index + 1}`]} />
          <SizeTag x={xOf(index)} y={74} wire={tap} />
        </G>
      ))}
      <Wire d={`M${xOf(0)} ${COMMON_Y}H${xOf(taps.length - 1)}M${middle} ${COMMON_Y}V${CLAMP_Y}`} />
      <SizeTag x={middle} y={COMMON_Y + 12} wire={common} />
      <Label x={middle + 62} y={COMMON_Y + 31} text="Common GEC" />
      <Electrode x={middle} y={CLAMP_Y} {...electrode} />
    </Svg>
  );
}
