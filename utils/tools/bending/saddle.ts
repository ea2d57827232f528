import { choice, named } from '@/utils/form/fields';
import { defineTool } from '../define';
import {
  GEOMETRY,
  inches,
  layoutHeadline,
  length,
  listMarks,
  optionalLength,
  placeMarks,
  rise,
} from './layout';

/** What bender charts print, by center angle. */
const CHART_MULTIPLIER = { 45: 2.5, 60: 2 };

export const saddle = defineTool({
  showsFractions: true,
  tips: ['For a round obstacle. A square one needs two offsets instead.'],
  fields: {
    heightIn: length('Saddle height', 'The rise that clears the obstacle'),
    centerAngleDeg: choice(
      'Center bend',
      named([45, 60], (angle) => `${angle}°`),
      { default: 45 },
    ),
    toCenterIn: optionalLength('Distance to its center', 'From the end of the conduit'),
  },

  compute({ heightIn, centerAngleDeg, toCenterIn }, _nec, work) {
    const sideAngleDeg = work.step('Side bends', centerAngleDeg / 2, 'degrees', GEOMETRY);
    const { betweenMarksIn, shrinkIn } = rise(heightIn, sideAngleDeg, work);
    const totalShrinkIn = inches(work, 'Shrink of the whole run: both sides', 2 * shrinkIn);
    const firstIn = toCenterIn === undefined ? undefined : toCenterIn + shrinkIn - betweenMarksIn;
    const marksIn = placeMarks(
      'toCenterIn',
      firstIn,
      [0, betweenMarksIn, 2 * betweenMarksIn],
      work,
    );

    const tradeBetweenMarksIn = heightIn * CHART_MULTIPLIER[centerAngleDeg];
    if (centerAngleDeg === 45)
      work.inform(
        'saddle-trade-rule',
        `Bender charts use 2.5 per inch, which gives ${work.show(tradeBetweenMarksIn, 'inches')} and rises about 4% short.`,
        GEOMETRY,
      );
    const side = `Side, ${sideAngleDeg}°`;
    return {
      ...layoutHeadline(betweenMarksIn, ['shrink', shrinkIn], work),
      values: {
        sideAngleDeg,
        betweenMarksIn,
        shrinkIn,
        totalShrinkIn,
        tradeBetweenMarksIn,
        marksIn,
      },
      why: 'Bend the center first, on the notch. Then bend each side on the arrow, hook toward the center.',
      listing: listMarks(marksIn, work, [side, `Center, ${centerAngleDeg}°`, side]),
    };
  },
});
