import { quantity } from '@/utils/form/fields';
import { formatNumber, withUnit } from '@/utils/format/quantity';
import { defineTool } from '../define';
import { OHMS_LAW } from '../voltage-drop/drop';

const NAMES = ['watts', 'amps', 'ohms', 'volts'] as const;
type Name = (typeof NAMES)[number];
type Given = Partial<Record<Name, number>>;

const LABELS = {
  watts: 'Power, P',
  amps: 'Current, I',
  ohms: 'Resistance, R',
  volts: 'Voltage, E',
};

/** Four figures however small, since the wheel is used for milliamps too. */
const shown = (n: number, name: Name) =>
  withUnit(formatNumber(n, Math.max(2, 3 - Math.floor(Math.log10(n)))), name);

function solve({ watts: p, amps: i, ohms: r, volts: e }: Given): [Name, string, number][] {
  if (p && i)
    return [
      ['ohms', 'P ÷ I²', p / i ** 2],
      ['volts', 'P ÷ I', p / i],
    ];
  if (p && r)
    return [
      ['amps', '√(P ÷ R)', Math.sqrt(p / r)],
      ['volts', '√(P × R)', Math.sqrt(p * r)],
    ];
  if (p && e)
    return [
      ['amps', 'P ÷ E', p / e],
      ['ohms', 'E² ÷ P', e ** 2 / p],
    ];
  if (i && r)
    return [
      ['watts', 'I² × R', i ** 2 * r],
      ['volts', 'I × R', i * r],
    ];
  if (i && e)
    return [
      ['watts', 'E × I', e * i],
      ['ohms', 'E ÷ I', e / i],
    ];
  if (r && e)
    return [
      ['watts', 'E² ÷ R', e ** 2 / r],
      ['amps', 'E ÷ R', e / r],
    ];
  return [];
}

export const powerWheel = defineTool({
  fields: {
    watts: quantity(LABELS.watts, 'watts', { optional: true, blankLabel: '' }),
    amps: quantity(LABELS.amps, 'amps', { optional: true, blankLabel: '' }),
    ohms: quantity(LABELS.ohms, 'ohms', { optional: true, blankLabel: '' }),
    volts: quantity(LABELS.volts, 'volts', { optional: true, blankLabel: '', min: 1, max: 1000 }),
  },

  compute(given, _nec, work) {
    const filled = NAMES.filter((name) => given[name] !== undefined);
    const blank = NAMES.find((name) => given[name] === undefined);
    if (blank && filled.length < 2) work.refuse(blank, 'Enter any two of the four');
    if (filled.length > 2) work.refuse(filled.at(-1) ?? 'volts', 'Enter only two: clear one');

    const solved = solve(given);
    for (const [name, formula, value] of solved)
      work.line(`${LABELS[name]} = ${formula}`, shown(value, name), OHMS_LAW);
    work.inform('resistive-only', 'For dc, or single phase at power factor 1.');
    return {
      values: Object.fromEntries([
        ...filled.map((name) => [name, given[name]]),
        ...solved.map(([name, , value]) => [name, value]),
      ]),
      answer: solved.map(([name, , value]) => shown(value, name)).join(', '),
      why: 'From E = I × R and P = E × I.',
      reference: OHMS_LAW,
    };
  },
});
