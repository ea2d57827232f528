import { atMost, certain, sumBy } from '@/utils/arithmetic';
import { ratingFor } from '@/utils/code/overcurrent';
import { choice, named, quantity, rows } from '@/utils/form/fields';
import { defineTool } from '../define';
import { cookingDemand, LARGEST_COLUMN_B_VA, NEUTRAL_SHARE } from './cooking';
import { howManyField, ratingField, warnIfNotVa } from './loadFields';
import { countOf, nameplateVa } from './loads';
import { divisorOf, isThreePhase, systemField } from './system';

const SHARED_CIRCUIT_AMPS = [15, 20, 30, 40, 50];
const LARGE_RANGE_CIRCUIT_AMPS = 40;

const METHODS = {
  'column-c': 'by Column C',
  'note-3': 'by Columns A and B (Note 3)',
  nameplate: 'at nameplate',
};

export const rangeDemand = defineTool({
  fields: {
    appliances: rows(
      'Ranges, ovens and cooktops',
      { ratingVa: ratingField, count: howManyField },
      { noun: 'appliance', min: 1 },
    ),
    system: systemField,
  },

  compute({ appliances, system }, nec, work) {
    const { cite, tables } = nec;
    warnIfNotVa(
      appliances.map(({ ratingVa }) => ratingVa),
      work,
    );
    const connectedVa = work.step('Connected', nameplateVa(appliances), 'va', 'Nameplate');
    const { outsideVa, tableVa, method } = cookingDemand(
      appliances,
      isThreePhase(system),
      nec,
      work,
    );
    const demandVa = outsideVa + tableVa;
    const { volts, words } =
      isThreePhase(system) && countOf(appliances) === 1
        ? { volts: 208, words: '208 V' }
        : divisorOf(system);
    const amps = work.step(`Current: ÷ ${words}`, demandVa / volts, 'loadAmps', cite.roundingAmps);
    const neutralVa = outsideVa + NEUTRAL_SHARE * tableVa;
    work.step('On the neutral: the table part at 70%', neutralVa, 'va', cite.neutralCooking);
    return {
      values: { connectedVa, demandVa, method, neutralVa, amps },
      answer: work.show(demandVa, 'va'),
      detail: `${work.show(amps, 'loadAmps')} on the feeder or service`,
      why: `The demand of ${work.show(connectedVa, 'va')} connected, ${METHODS[method]}.`,
      reference: tables.cookingDemand.citation,
    };
  },
});

const nameplate = (label: string) => quantity(label, 'va', { optional: true, max: 50_000 });

export const rangeBranch = defineTool({
  tips: ['A cooktop and up to two ovens share a circuit as one range only in the same room.'],
  fields: {
    rangeVa: { ...nameplate('Range'), wide: true, help: 'Or a cooktop and ovens, below' },
    cooktopVa: nameplate('Cooktop'),
    oven1Va: nameplate('Oven'),
    oven2Va: nameplate('Second oven'),
    volts: choice(
      'Volts',
      named([240, 208], (volts) => `${volts} V`),
      { default: 240 },
    ),
  },

  compute({ rangeVa, cooktopVa, oven1Va, oven2Va, volts }, nec, work) {
    const { cite } = nec;
    const ratings = [rangeVa, cooktopVa, oven1Va, oven2Va].filter((va) => va !== undefined);
    const isShared = ratings.length > 1;
    if (ratings.length === 0) work.refuse('rangeVa', 'Enter a range, or a cooktop and ovens');
    if (rangeVa && isShared) work.refuse('rangeVa', 'A range has its circuit to itself');
    warnIfNotVa(ratings, work);

    const connectedVa = work.step('Connected', sumBy(ratings, Number), 'va', 'Nameplate');
    const isOneRange = rangeVa !== undefined || (cooktopVa !== undefined && isShared);
    const { outsideVa, tableVa, method } = isOneRange
      ? cookingDemand([{ ratingVa: connectedVa, count: 1 }], false, nec, work)
      : { outsideVa: connectedVa, tableVa: 0, method: 'nameplate' as const };
    const demandVa = outsideVa + tableVa;
    const amps = work.step(
      `Current: ÷ ${volts} V`,
      demandVa / volts,
      'loadAmps',
      cite.cookingBranch,
    );

    const floorAmps =
      isOneRange && connectedVa >= LARGEST_COLUMN_B_VA ? LARGE_RANGE_CIRCUIT_AMPS : 0;
    if (floorAmps > amps)
      work.step('Least for a range this large', floorAmps, 'amps', cite.rangeCircuit);
    const neededAmps = Math.max(amps, floorAmps);
    const circuitAmps = isShared
      ? (SHARED_CIRCUIT_AMPS.find((rating) => atMost(neededAmps, rating)) ??
        work.refuse(
          oven2Va ? 'oven2Va' : 'oven1Va',
          'A shared circuit stops at 50 A. Give this oven its own',
        ))
      : certain(ratingFor(nec, neededAmps));
    work.step(
      'Circuit rating',
      circuitAmps,
      'amps',
      isShared ? cite.multiOutletRatings : cite.applianceCircuit,
    );
    work.inform(
      'check-instructions',
      'The maker’s instructions may call for a larger circuit.',
      cite.makersInstructions,
    );
    return {
      values: { connectedVa, demandVa, method, amps, circuitAmps },
      answer: `${circuitAmps} A circuit`,
      detail: `${work.show(demandVa, 'va')}, ${work.show(amps, 'loadAmps')}`,
      why: `The load of ${work.show(connectedVa, 'va')} connected, ${METHODS[method]}.`,
      reference: cite.cookingBranch,
    };
  },
});
