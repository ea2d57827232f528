import Svg, { G } from 'react-native-svg';
import type { ElectrodeFigure } from '@/types/figure';
import { Box, Earth, EARTH_HEIGHT, Electrode, SizeTag, Wire } from './parts';

const BOX = { top: 10, width: 150, height: 42 };
const LANE = 7;

export function ElectrodeDiagram({
  figure: { electrodes, equipment, supply },
  width,
  margin,
}: {
  figure: ElectrodeFigure;
  width: number;
  margin: number;
}) {
  const fedFrom = (from?: number) =>
    electrodes.flatMap((each, index) => (each.from === from ? index : []));
  // Each electrode stands just before those run from it, so no wires cross.
  const branch = (index: number): number[] => [index, ...fedFrom(index).flatMap(branch)];
  const order = fedFrom().flatMap(branch);
  // A jumper passes over the branches of the electrodes that it skips.
  const laneOf = (index: number): number =>
    1 + Math.max(0, ...fedFrom(index).slice(0, -1).flatMap(branch).map(laneOf));

  const column = (width - 2 * margin) / order.length;
  const xOf = (index: number) => margin + (order.indexOf(index) + 0.5) * column;
  const roots = fedFrom();
  const boxBottom = BOX.top + BOX.height;
  const tagY = boxBottom + LANE * (roots.length + 2 + Math.max(...order.map(laneOf)));
  const clampY = tagY + 46;

  function route(index: number, from?: number) {
    if (from !== undefined)
      return `M${xOf(from)} ${clampY - 3}H${xOf(from) + 18}V${tagY - LANE * laneOf(from)}H${xOf(index)}V${clampY}`;
    const rank = roots.indexOf(index);
    const startX = width / 2 + BOX.width * ((rank + 1) / (roots.length + 1) - 0.5);
    const lane = xOf(index) < startX ? rank + 1 : roots.length - rank;
    return `M${startX} ${boxBottom}v${LANE * lane}H${xOf(index)}V${clampY}`;
  }

  return (
    <Svg width={width} height={clampY + EARTH_HEIGHT}>
      <Earth y={clampY} width={width} />
      <Box
        x={width / 2}
        y={BOX.top}
        width={BOX.width}
        height={BOX.height}
        lines={[equipment, supply]}
      />
      {electrodes.map(({ name, type, from, wire }, index) => (
        <G key={index}>
          <Wire d={route(index, from)} isJumper={from !== undefined} />
          <SizeTag x={xOf(index)} y={tagY} wire={wire} />
          <Electrode
            x={xOf(index)}
            y={clampY}
            type={type}
            name={name}
            isNameLow={column < 80 && order.indexOf(index) % 2 === 1}
          />
        </G>
      ))}
    </Svg>
  );
}
