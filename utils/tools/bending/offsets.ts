import { count, quantity } from '@/utils/form/fields';
import { defineTool } from '../define';
import type { Worksheet } from '../worksheet';
import {
  COMMON_ANGLES,
  GEOMETRY,
  halfTangent,
  inches,
  layoutHeadline,
  length,
  listMarks,
  optionalLength,
  placeMarks,
  radians,
  rise,
} from './layout';

const offsetIn = length('Offset height', 'Underside to underside');

const bendFields = {
  angleDeg: quantity('Bend angle', 'degrees', {
    default: 30,
    min: 1,
    max: 60,
    presets: COMMON_ANGLES,
  }),
  toObstacleIn: optionalLength('Distance to the obstacle', 'From the end of the conduit'),
};

const OFFSET_TIPS = [
  'Benders print rounded multipliers: 6 for 10°, 1.4 for 45° and 1.2 for 60°. These marks use the exact figure.',
  'Shrink moves the marks only when the run heads toward the obstacle.',
];

type Bend = { angleDeg: number; toObstacleIn?: number };

function layOffset(riseIn: number, { angleDeg, toObstacleIn }: Bend, work: Worksheet) {
  const values = rise(riseIn, angleDeg, work);
  const { betweenMarksIn, shrinkIn } = values;
  return {
    values,
    firstIn: toObstacleIn === undefined ? undefined : toObstacleIn + shrinkIn - betweenMarksIn,
    headline: layoutHeadline(betweenMarksIn, ['shrink', shrinkIn], work),
  };
}

function oneOffset(riseIn: number, bend: Bend, work: Worksheet<'toObstacleIn'>) {
  const { values, firstIn, headline } = layOffset(riseIn, bend, work);
  const marksIn = placeMarks('toObstacleIn', firstIn, [0, values.betweenMarksIn], work);
  return { ...headline, values: { ...values, marksIn }, listing: listMarks(marksIn, work) };
}

export const offset = defineTool({
  showsFractions: true,
  tips: OFFSET_TIPS,
  fields: { offsetIn, ...bendFields },

  compute: (input, _nec, work) => ({
    ...oneOffset(input.offsetIn, input, work),
    why: `Two ${work.show(input.angleDeg, 'degrees')} bends. Use the same bender mark, facing the same way, for both.`,
  }),
});

export const compoundOffset = defineTool({
  showsFractions: true,
  tips: OFFSET_TIPS,
  fields: {
    riseIn: length('Rise', 'Up or down'),
    rollIn: length('Roll', 'Sideways'),
    ...bendFields,
  },

  compute({ riseIn, rollIn, ...bend }, _nec, work) {
    const trueOffsetIn = inches(work, 'True offset: √(rise² + roll²)', Math.hypot(riseIn, rollIn));
    const rollAngleDeg = Math.atan2(rollIn, riseIn) / radians(1);
    work.step('Roll, from the direction of the rise', rollAngleDeg, 'degrees', GEOMETRY);
    const laid = oneOffset(trueOffsetIn, bend, work);
    return {
      ...laid,
      values: { ...laid.values, trueOffsetIn, rollAngleDeg },
      why: `Bend a plain ${work.show(trueOffsetIn, 'inches')} offset in one plane, then roll the finished piece ${work.show(rollAngleDeg, 'degrees')}.`,
    };
  },
});

export const parallelSpacing = defineTool({
  showsFractions: true,
  tips: [
    'For conduits side by side in the plane of the offset, with their ends even. Conduits that all rise off the same wall need no shift.',
    ...OFFSET_TIPS,
  ],
  fields: {
    offsetIn,
    spacingIn: length('Spacing', 'Center to center, not the gap'),
    conduitCount: count('Conduits', { default: 2, min: 2, max: 20 }),
    ...bendFields,
  },

  compute({ offsetIn, spacingIn, conduitCount, ...bend }, _nec, work) {
    const { values, firstIn, headline } = layOffset(offsetIn, bend, work);
    const shift = `Shift: ${work.show(spacingIn, 'inches')} × tan ${work.show(bend.angleDeg / 2, 'degrees')}`;
    const shiftIn = inches(work, shift, spacingIn * halfTangent(bend.angleDeg));

    // The last conduit is nearest the obstacle, so it gets the plain offset's marks.
    const startIn = firstIn === undefined ? undefined : firstIn - (conduitCount - 1) * shiftIn;
    const marksIn = Array.from({ length: conduitCount }, (_, index) =>
      placeMarks(
        'toObstacleIn',
        startIn,
        [0, values.betweenMarksIn].map((mark) => mark + index * shiftIn),
        work,
      ),
    );
    return {
      ...headline,
      detail: `${headline.detail}, shift ${work.show(shiftIn, 'inches')} per conduit`,
      values: { ...values, shiftIn, marksIn },
      why: 'Conduit 1 is on the inside of the first bend. Each next one moves both marks along by the shift.',
      listing: listMarks(
        marksIn.flat(),
        work,
        marksIn.flatMap((_, index) => [1, 2].map((mark) => `Conduit ${index + 1}, mark ${mark}`)),
      ),
    };
  },
});
