import { atMost } from '@/utils/arithmetic';
import { ENT_BORE } from '@/utils/code/conduit';
import type { Nec } from '@/utils/code/editions';
import { formatNumber } from '@/utils/format/quantity';
import { plural } from '@/utils/format/words';
import type { Worksheet } from '../worksheet';
import type { Check } from './check';

const ENTERED = 'As entered';
/** Table 4 prints its allowed areas to this step. */
const TABLE_ROUNDING_IN2 = 0.001;

function noteFill(check: Check, { cite, rules, tables }: Nec, work: Worksheet) {
  const { bore, bundle, isNipple, isWithinLimit, areaPasses } = check;
  const { fits, limitPercent, allowedAreaIn2, jamRatio } = check.values;
  if (!areaPasses)
    work.warn(
      'over-fill',
      `Over the ${limitPercent}% limit. Use a larger conduit or fewer wires.`,
      cite.fillLimit,
    );
  else if (!fits) work.warn('too-wide', 'The widest wires cannot lie side by side in this bore.');
  else if (!isWithinLimit)
    work.inform(
      'note-7',
      'Above the limit, yet lawful: wires of one size round up from 0.8 of a wire.',
      cite.fillRounding,
    );
  if (!bundle.mayRoundUp && atMost(Math.abs(bundle.areaIn2 - allowedAreaIn2), TABLE_ROUNDING_IN2))
    work.inform(
      'near-limit',
      'This is so near the limit that the table’s rounded columns may give the other verdict. The next size is safer.',
      tables.conduit.citation,
    );
  if (jamRatio !== null && atMost(2.8, jamRatio) && atMost(jamRatio, 3.2))
    work.warn(
      'jam-risk',
      `Three wires can wedge in a bend when the bore is ${formatNumber(jamRatio, 2)} times their width. This is advice, not a rule.`,
      cite.jamRatio,
    );
  if (isNipple) work.inform('nipple', 'Only for up to 24 in between enclosures.', cite.fillNipple);
  else if (bundle.count > 3)
    work.inform(
      'derating',
      'More than three current-carrying wires lowers their ampacity. That is not checked here.',
      cite.countAdjustment,
    );
  if (bore.type === 'ENT' && rules.entBoreUnconfirmed)
    work.inform('ent-bore', ENT_BORE, tables.conduit.citation);
  if (bore.tradeSize === '3/8')
    work.warn('three-eighths', 'Size 3/8 is allowed for only a few uses.', cite.threeEighths);
}

function verdictOf({ isWithinLimit, areaPasses, values: { fits, limitPercent } }: Check) {
  if (!fits)
    return `not OK: ${areaPasses ? 'the wires are too wide' : `over the ${limitPercent}% limit`}`;
  return isWithinLimit ? `OK (≤ ${limitPercent}%)` : 'OK by Note 7';
}

/** Writes the check's steps and notes, and gives the words for its result. */
export function writeFill(check: Check, nec: Nec, work: Worksheet) {
  const { bore, bundle, isNipple, values } = check;
  for (const { name, count, areaIn2, citation = ENTERED } of bundle.rows)
    work.step(
      `${count} × ${name} at ${work.show(areaIn2, 'in2')}`,
      count * areaIn2,
      'in2',
      citation,
    );
  const limit = isNipple ? nec.cite.fillNipple : nec.cite.fillLimit;
  if (bundle.rows.length > 1) work.step('All the wires', bundle.areaIn2, 'in2', limit);
  work.step(`Area of ${bore.name}`, bore.areaIn2, 'in2', bore.citation ?? ENTERED);
  const basis = isNipple ? 'a nipple' : plural(bundle.count, 'wire');
  work.step(`Allowed for ${basis}: ${values.limitPercent}%`, values.allowedAreaIn2, 'in2', limit);
  noteFill(check, nec, work);
  return {
    full: `${formatNumber(values.fillPercent, 1, { fixed: true })}% full`,
    verdict: verdictOf(check),
    usage: `The wires take ${work.show(bundle.areaIn2, 'in2')}, and ${work.show(values.allowedAreaIn2, 'in2')} is allowed.`,
  };
}
