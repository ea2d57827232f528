import type { Unit } from '@/types/unit';

type UnitSpec = {
  symbol: string;
  /** The most decimals shown. */
  decimals: number;
  /** What people type after the number, in lower case, beside the symbol itself. */
  words?: string[];
  /** Words that mean a thousand of the unit. */
  kiloWords?: string[];
  /** Keeps trailing zeros. */
  fixed?: boolean;
  /** A limit is rounded down, so that the figure shown is itself allowed. */
  roundsDown?: boolean;
};

const INCH_WORDS = ['"', 'in.', 'inch', 'inches'];
const degrees = (scale: string) =>
  ['°', 'deg', 'degrees'].flatMap((word) => [word, `${word} ${scale}`, word + scale, scale]);

export const UNITS: Record<Unit, UnitSpec> = {
  amps: { symbol: 'A', decimals: 2, words: ['amp', 'amps', 'ampere', 'amperes'] },
  ampacity: { symbol: 'A', decimals: 1, roundsDown: true },
  loadAmps: { symbol: 'A', decimals: 1 },
  volts: { symbol: 'V', decimals: 2, words: ['volt', 'volts', 'vac', 'vdc'] },
  va: { symbol: 'VA', decimals: 0, words: ['w', 'watt', 'watts'], kiloWords: ['kva', 'kw'] },
  watts: { symbol: 'W', decimals: 2, words: ['watt', 'watts'], kiloWords: ['kw'] },
  ohms: { symbol: 'Ω', decimals: 2, words: ['ohm', 'ohms'] },
  ohmsPerKft: { symbol: 'Ω/kft', decimals: 4, words: ['ω', 'ohm', 'ohms', 'ohm/kft', 'ohms/kft'] },
  cmil: { symbol: 'cmil', decimals: 0 },
  inches: { symbol: 'in', decimals: 2, fixed: true, words: INCH_WORDS },
  decimalInches: { symbol: 'in', decimals: 3, words: INCH_WORDS },
  in2: { symbol: 'in²', decimals: 4, words: ['in2', 'sq in', 'sq. in.', 'sqin'] },
  in3: { symbol: 'in³', decimals: 2, fixed: true, words: ['in3', 'cu in', 'cu. in.', 'ci'] },
  feet: { symbol: 'ft', decimals: 1, roundsDown: true, words: ["'", 'ft.', 'foot', 'feet'] },
  ft2: { symbol: 'ft²', decimals: 1, words: ['ft2', 'sq ft', 'sq. ft.', 'sqft', 'sf'] },
  percent: { symbol: '%', decimals: 2, words: ['percent'] },
  degrees: { symbol: '°', decimals: 2, words: ['deg', 'degree', 'degrees'] },
  C: { symbol: '°C', decimals: 2, words: degrees('c') },
  F: { symbol: '°F', decimals: 2, words: degrees('f') },
  plain: { symbol: '', decimals: 3 },
};
