import type { Answer } from '@/types/outcome';
import { exceeds } from '@/utils/arithmetic';
import { quantity } from '@/utils/form/fields';
import { formatFraction, formatNumber } from '@/utils/format/quantity';
import type { Worksheet } from '../worksheet';

export const GEOMETRY = 'Trade geometry';
export const LONGEST_IN = 120_000;
/** The least radius that the code allows any conduit. */
export const TIGHTEST_RADIUS_IN = 4;
const STICK_IN = 120;

/** The trade's constants, which bender makers print. They sit a little under tan(angle ÷ 2). */
const SHRINK_PER_INCH = new Map([
  [10, 1 / 16],
  [15, 1 / 8],
  [22.5, 3 / 16],
  [30, 1 / 4],
  [45, 3 / 8],
  [60, 1 / 2],
]);
export const COMMON_ANGLES = [...SHRINK_PER_INCH.keys()];

export const radians = (degrees: number) => (degrees * Math.PI) / 180;
export const halfTangent = (degrees: number) => Math.tan(radians(degrees) / 2);

export const length = (label: string, help: string) =>
  quantity(label, 'inches', { max: LONGEST_IN, help });
export const optionalLength = (label: string, help: string) =>
  quantity(label, 'inches', { max: LONGEST_IN, help, optional: true });

export const inches = (work: Worksheet, label: string, figure: number) =>
  work.step(label, figure, 'inches', GEOMETRY);

/** Two equal bends that lift the conduit by `riseIn`. */
export function rise(riseIn: number, angleDeg: number, work: Worksheet) {
  const [shown, angle] = [work.show(riseIn, 'inches'), work.show(angleDeg, 'degrees')];
  const multiplier = 1 / Math.sin(radians(angleDeg));
  work.step(`Multiplier: 1 ÷ sin ${angle}`, multiplier, 'plain', GEOMETRY);
  const between = `Between marks: ${shown} × ${work.show(multiplier, 'plain')}`;
  const betweenMarksIn = inches(work, between, riseIn * multiplier);

  const constant = SHRINK_PER_INCH.get(angleDeg);
  const perInch = constant ?? halfTangent(angleDeg);
  const factor = constant ? formatFraction(constant, 16) : formatNumber(perInch, 3);
  const shrinkIn = inches(work, `Shrink: ${shown} × ${factor}`, riseIn * perInch);
  if (!constant)
    work.inform(
      'shrink-geometric',
      `The trade has no shrink constant for ${angle}, so it was worked out by geometry.`,
      GEOMETRY,
    );
  warnIfCrowded(betweenMarksIn, angleDeg, work);
  return { multiplier, betweenMarksIn, shrinkIn };
}

export function warnIfCrowded(betweenMarksIn: number, angleDeg: number, work: Worksheet) {
  if (exceeds(TIGHTEST_RADIUS_IN * radians(angleDeg), betweenMarksIn))
    work.warn(
      'marks-too-close',
      'These bends would overlap on even the smallest shoe. Use a smaller angle or a larger bend.',
      GEOMETRY,
    );
}

/** Lays marks from the first, which is at 0 unless a distance was measured in `field`. */
export function placeMarks<Name extends string>(
  field: Name,
  firstIn: number | undefined,
  pastFirstIn: number[],
  work: Worksheet<NoInfer<Name>>,
) {
  if (firstIn === undefined)
    work.inform(
      'marks-relative',
      'The marks start from 0. Enter the distance to place them on the conduit.',
      GEOMETRY,
    );
  else if (exceeds(0, firstIn))
    work.refuse(
      field,
      `Too close: the first mark falls ${work.show(-firstIn, 'inches')} off the end of the conduit`,
    );
  const marksIn = pastFirstIn.map((distance) => Math.max(firstIn ?? 0, 0) + distance);
  if (marksIn.some((mark) => exceeds(mark, STICK_IN)))
    work.warn('longer-than-stick', 'A mark falls past the end of a 10 ft stick.', GEOMETRY);
  return marksIn;
}

export const listMarks = (marksIn: number[], work: Worksheet, names: string[] = []) => ({
  title: 'Marks',
  lines: marksIn.map((mark, index) => ({
    label: names[index] ?? `Mark ${index + 1}`,
    value: work.show(mark, 'inches'),
  })),
});

export const layoutHeadline = (
  betweenMarksIn: number,
  [change, changeIn]: ['shrink' | 'gain', number],
  work: Worksheet,
): Pick<Answer, 'answer' | 'detail' | 'reference'> => ({
  answer: `${work.show(betweenMarksIn, 'inches')} between marks`,
  detail: `${change} ${work.show(changeIn, 'inches')}`,
  reference: GEOMETRY,
});
