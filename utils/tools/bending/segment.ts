import { exceeds } from '@/utils/arithmetic';
import type { Nec } from '@/utils/code/editions';
import { choice, count, quantity } from '@/utils/form/fields';
import { TRADE_SIZE_OPTIONS } from '../conduit/conduitFields';
import { defineTool } from '../define';
import type { Worksheet } from '../worksheet';
import {
  GEOMETRY,
  halfTangent,
  inches,
  layoutHeadline,
  listMarks,
  LONGEST_IN,
  optionalLength,
  placeMarks,
  radians,
  TIGHTEST_RADIUS_IN,
} from './layout';
import { noListedRadius, radiiOf } from './radius';

const COARSE_SHOT_DEG = 10;

function checkRadius(
  radiusIn: number,
  tradeSize: string | undefined,
  nec: Nec,
  work: Worksheet<'radiusIn'>,
) {
  const { citation } = nec.tables.bendRadius;
  if (tradeSize === undefined)
    return work.inform('check-min-radius', 'Choose a trade size to check the radius.', citation);
  const { oneShotIn, otherIn } = radiiOf(nec, tradeSize);
  if (exceeds(oneShotIn, radiusIn))
    work.refuse('radiusIn', `At least ${work.show(oneShotIn, 'inches')} for this trade size`);
  if (exceeds(otherIn, radiusIn))
    work.warn(
      'below-other-bends',
      `A segment bend under ${work.show(otherIn, 'inches')} in this size is lawful only for EMT.`,
      `${citation}; ${nec.cite.emtBends}`,
    );
}

export const segment = defineTool({
  showsFractions: true,
  tips: ['Around a tank, add the strut and half the conduit to the tank’s radius.'],
  fields: {
    radiusIn: quantity('Radius', 'inches', {
      min: TIGHTEST_RADIUS_IN,
      max: LONGEST_IN,
      help: 'To the centerline',
    }),
    angleDeg: quantity('Total angle', 'degrees', { default: 90, min: 1, max: 90 }),
    shots: count('Shots', { default: 18, min: 2, max: 90 }),
    tradeSize: choice('Trade size', TRADE_SIZE_OPTIONS, {
      optional: true,
      rejects: noListedRadius,
    }),
    toStartIn: optionalLength('Distance to the curve', 'From the end of the conduit to its start'),
  },

  compute({ radiusIn, angleDeg, shots, tradeSize, toStartIn }, nec, work) {
    checkRadius(radiusIn, tradeSize, nec, work);
    const arc = `Developed length: ${work.show(radiusIn, 'inches')} × ${work.show(radians(angleDeg), 'plain')}`;
    const developedLengthIn = inches(work, arc, radiusIn * radians(angleDeg));
    const betweenMarksIn = inches(
      work,
      `Between marks: ÷ ${shots} shots`,
      developedLengthIn / shots,
    );
    const degreesPerShot = work.step('Each shot', angleDeg / shots, 'degrees', GEOMETRY);
    const gainIn = inches(work, 'Gain', 2 * radiusIn * halfTangent(angleDeg) - developedLengthIn);
    if (exceeds(degreesPerShot, COARSE_SHOT_DEG))
      work.warn('coarse-shots', 'Over 10° a shot shows as kinks. Use more shots.', GEOMETRY);

    const firstIn = toStartIn === undefined ? undefined : toStartIn + betweenMarksIn / 2;
    const spacings = Array.from({ length: shots }, (_, index) => index * betweenMarksIn);
    const marksIn = placeMarks('toStartIn', firstIn, spacings, work);
    return {
      ...layoutHeadline(betweenMarksIn, ['gain', gainIn], work),
      values: { developedLengthIn, betweenMarksIn, degreesPerShot, gainIn, marksIn },
      why: `${shots} shots of ${work.show(degreesPerShot, 'degrees')}. Measure each mark from the end, so that rounding does not add up.`,
      listing: listMarks(marksIn, work),
    };
  },
});
