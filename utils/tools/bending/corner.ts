import { choice, labelled, quantity } from '@/utils/form/fields';
import { defineTool } from '../define';
import {
  inches,
  layoutHeadline,
  length,
  listMarks,
  LONGEST_IN,
  optionalLength,
  placeMarks,
  warnIfCrowded,
} from './layout';

export const corner = defineTool({
  showsFractions: true,
  moreHint: 'clearance',
  tips: [
    'The trade rounds these factors to 1.4 and 2.4. Some also take off half the conduit’s diameter; this does not, which leaves a small spare gap.',
  ],
  fields: {
    shape: choice('Obstacle', labelled({ square: 'Square', round: 'Round' }), {
      default: 'square',
      wide: true,
      help: 'Square is any rectangle. Round touches both walls',
    }),
    sizeIn: length('Size', 'Along one wall, or the diameter'),
    depthIn: {
      ...optionalLength('Along the other wall', 'If it is not square'),
      blankLabel: 'Same',
      when: ({ shape }) => shape !== 'round',
    },
    toCornerIn: optionalLength(
      'Distance to the corner',
      'From the conduit’s end to the centerline of the run it turns into',
    ),
    clearanceIn: quantity('Extra clearance', 'inches', {
      default: 0,
      min: 0,
      max: LONGEST_IN,
      more: true,
    }),
  },

  compute({ shape, sizeIn, depthIn = sizeIn, clearanceIn, toCornerIn }, _nec, work) {
    const [size, depth] = [work.show(sizeIn, 'inches'), work.show(depthIn, 'inches')];
    const spanIn =
      shape === 'round'
        ? inches(work, `Past the obstacle: ${size} × 2.414`, sizeIn * (1 + Math.SQRT2))
        : inches(
            work,
            `Past the obstacle: (${size} + ${depth}) × 1.414`,
            (sizeIn + depthIn) * Math.SQRT2,
          );
    if (clearanceIn > 0) inches(work, 'Twice the clearance', 2 * clearanceIn);
    const betweenMarksIn = spanIn + 2 * clearanceIn;
    const setbackIn = inches(work, 'Setback from the corner', betweenMarksIn / Math.SQRT2);
    const gainIn = inches(
      work,
      'Gain: 2 × setback − between marks',
      2 * setbackIn - betweenMarksIn,
    );

    warnIfCrowded(betweenMarksIn, 45, work);
    const firstIn = toCornerIn === undefined ? undefined : toCornerIn - setbackIn;
    const marksIn = placeMarks('toCornerIn', firstIn, [0, betweenMarksIn], work);
    return {
      ...layoutHeadline(betweenMarksIn, ['gain', gainIn], work),
      values: { betweenMarksIn, setbackIn, gainIn, marksIn },
      why: 'Two 45° bends, both the same way. The marks are the centers of the bends.',
      listing: listMarks(marksIn, work),
    };
  },
});
