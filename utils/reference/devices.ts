import type { Reference } from '@/types/reference';
import { capitalize, joined } from '@/utils/format/words';
import pinouts from './pinouts.json';
import receptacles from './receptacles.json';

const JACKS = {
  T568A: 'T568A Ethernet (RJ45)',
  T568B: 'T568B Ethernet (RJ45)',
  RJ11: 'RJ11 phone, one line',
  RJ14: 'RJ14 phone, two lines',
  RJ25: 'RJ25 phone, three lines',
};

export const receptacleReference = (): Reference => ({
  notes: [
    'Faces are seen from the front, and are not to scale. Wire by the terminal markings, not by the drawing.',
  ],
  sections: Object.entries({ straight: 'Straight blade', locking: 'Locking (twist lock)' }).map(
    ([type, title]) => ({
      title,
      citation: 'NEMA WD 6',
      entries: receptacles
        .filter((row) => row.type === type)
        .map(({ id, amps, volts, phase, poles, wires, grounding, use, slots }) => ({
          title: `${id}: ${amps} A, ${volts} V`,
          subtitle: joined(
            [
              use,
              joined([
                phase === 3 && '3-phase',
                `${poles}-pole`,
                `${wires}-wire`,
                grounding ? 'grounding' : 'no ground',
              ]),
            ],
            '\n',
          ),
          face: slots ?? undefined,
        })),
    }),
  ),
});

export const pinoutReference = (): Reference => ({
  notes: [
    'Use one scheme at both ends. T568A to T568B makes a 10/100 crossover.',
    'Pin 1 is at the left, looking into a jack with its latch slot down. Phone pins count across all six positions. White/green is white with a green stripe.',
  ],
  sections: Object.entries(JACKS).map(([standard, title]) => ({
    title,
    entries: pinouts
      .filter((row) => row.standard === standard)
      .map(({ pin, color, pair, role, oldColor }) => ({
        title: `Pin ${pin}: ${capitalize(color)}`,
        subtitle: joined([`Pair ${pair} ${role}`, oldColor && `${oldColor} in old phone cable`]),
      })),
  })),
});
