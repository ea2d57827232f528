import { certain } from '@/utils/arithmetic';
import { COVER_CIRCUITS, COVER_METHODS } from '@/utils/code/cover';
import coverTable from '@/utils/code/tables/cover-depth.2014.json';
import { choice, labelled } from '@/utils/form/fields';
import { defineTool } from '../define';

const LOCATIONS = coverTable.rows.map(({ location, label }) => ({ value: location, label }));
const CIRCUITS = labelled({
  general: 'Any circuit',
  'residential-gfci': COVER_CIRCUITS['residential-gfci'].label,
  'low-voltage': COVER_CIRCUITS['low-voltage'].label,
});

export const coverDepth = defineTool({
  tips: [
    'A concrete driveway is a driveway, not a slab. EMT approved for burial counts as another raceway, never as rigid.',
    'Raceways approved only for encasement need 2 in of concrete all round. Wiring may be shallower where it rises to a termination or splice.',
    'Where solid rock stops the digging, use a raceway fit for burial, under 2 in of concrete that reaches down to the rock.',
    'Protect buried cable where it comes up, from its cover depth (18 in at most) to 8 ft above grade (300.5(D)(1)).',
    'Service wires 18 in or deeper, and not encased, need a warning ribbon at least 12 in above them (300.5(D)(3)).',
    'Near pools see 680.10. Utilities and local rules often want more.',
  ],
  fields: {
    method: choice('Wiring method', labelled(COVER_METHODS), {
      default: 'direct-burial',
      wide: true,
    }),
    location: choice('Location', LOCATIONS, { default: 'general', wide: true }),
    circuit: choice('Circuit', CIRCUITS, { default: 'general', wide: true }),
  },

  compute({ method, location, circuit }, nec, work) {
    const { cite } = nec;
    const { rows, citation } = nec.tables.coverDepth;
    const row = certain(rows.find((each) => each.location === location));
    let coverIn =
      row[method] ??
      work.refuse(
        'method',
        `Under a building this must be in a raceway (${cite.coverUnderBuilding})`,
      );
    work.step(COVER_METHODS[method], coverIn, 'decimalInches', citation);

    if (circuit !== 'general') {
      const isRaceway = method === 'rmc-imc' || method === 'pvc-other';
      const circuitIn = row[circuit][isRaceway ? 'raceway' : 'cable'];
      if (circuitIn !== null) {
        work.step(COVER_CIRCUITS[circuit].label, circuitIn, 'decimalInches', citation);
        coverIn = work.step(
          'The shallower',
          Math.min(coverIn, circuitIn),
          'decimalInches',
          cite.coverShallower,
        );
      }
      work.warn(
        'circuit-conditions',
        circuit === 'residential-gfci'
          ? 'Only for a dwelling branch circuit of 120 V and 20 A at most, with the GFCI ahead of the buried run.'
          : 'Only for irrigation control or landscape lighting at 30 V or less.',
        citation,
      );
    }
    work.inform(
      'cover-not-trench',
      'Cover is from the top of the cable or raceway to the finished surface. Dig deeper by its diameter.',
      cite.coverMeasured,
    );
    work.inform(
      'voltage-scope',
      `The table stops at ${row.maxVolts} V. Higher voltages go deeper, and are not covered here.`,
      cite.coverHighVoltage,
    );
    return {
      values: {
        coverIn,
        maxVolts: (circuit === 'general' ? row : COVER_CIRCUITS[circuit]).maxVolts,
      },
      answer: `${work.show(coverIn, 'decimalInches')} of cover`,
      why: `${COVER_METHODS[method]}. ${row.label}.`,
      reference: citation,
    };
  },
});
