import type { Unit } from '@/types/unit';
import { UNITS } from '@/utils/format/units';

export type Reading = { value: number } | { problem: string };

export const MAX_NUMBER_LENGTH = 30;

const NOT_A_NUMBER = { problem: 'Enter a number' };
const FEET_AND_INCHES = /^([^'a-z]+)(?:'|feet|foot|ft\.?)[ -]*(.*)$/;
const MIXED_FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;
const GROUPED = /^(?!0,)\d{1,3}(,\d{3})+(\.\d*)?$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Straightens what keyboards and pasting bring: ½, curly quotes, long dashes, odd spaces. */
const straighten = (text: string) =>
  text
    .replace(/[¼-¾⅐-⅞]/g, (glyph) => ` ${glyph.normalize('NFKD')}`)
    .replace(/⁄/g, '/')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

function readFraction(whole: string | undefined, top: string, bottom: string): Reading {
  const denominator = Number(bottom);
  if (denominator === 0) return { problem: 'A fraction cannot have 0 below the line' };
  const isProper = Number(top) < denominator;
  if (isProper || (whole === undefined && top.length === 1))
    return { value: Number(whole ?? 0) + Number(top) / denominator };

  // "31/2" is far more often 3 1/2 without its space than thirty-one halves.
  for (let cut = 1; whole === undefined && cut < top.length; cut++) {
    const rest = top.slice(cut);
    if (!rest.startsWith('0') && Number(rest) < denominator)
      return { problem: `Did you mean ${top.slice(0, cut)} ${rest}/${bottom}?` };
  }
  return { problem: 'Write a whole number and a fraction, such as 3 1/2' };
}

function readDigits(text: string): Reading {
  if (GROUPED.test(text)) return { value: Number(text.replace(/,/g, '')) };
  if (DECIMAL.test(text)) return { value: Number(text.replace(',', '.')) };
  const [, whole, top, bottom] = MIXED_FRACTION.exec(text) ?? [];
  return top && bottom ? readFraction(whole, top, bottom) : NOT_A_NUMBER;
}

const scaled = (reading: Reading, by: number, plus = 0): Reading =>
  'value' in reading ? { value: reading.value * by + plus } : reading;

function readWithUnit(text: string, unit: Unit): Reading {
  const { symbol, words = [], kiloWords = [] } = UNITS[unit];
  const [, digits = '', suffix = ''] = /^([\d.,/ -]*)(.*)$/.exec(text) ?? [];
  const reading = readDigits(digits.trim());
  if (['', symbol.toLowerCase(), ...words].includes(suffix)) return reading;
  if (kiloWords.includes(suffix)) return scaled(reading, 1000);
  if ('problem' in reading) return reading;
  return symbol ? { problem: `Enter a number in ${symbol}` } : NOT_A_NUMBER;
}

function readUnsigned(text: string, unit: Unit): Reading {
  const [, feetText, inchText] = (UNITS[unit].symbol === 'in' && FEET_AND_INCHES.exec(text)) || [];
  if (feetText === undefined) return readWithUnit(text, unit);
  const inches = inchText ? readWithUnit(inchText, unit) : { value: 0 };
  return 'value' in inches ? scaled(readDigits(feetText.trim()), 12, inches.value) : inches;
}

/** Reads the whole of what was typed, or says why not. It never reads a part. */
export function readNumber(raw: unknown, unit: Unit): Reading {
  if (typeof raw === 'number') return Number.isFinite(raw) ? { value: raw + 0 } : NOT_A_NUMBER;
  if (typeof raw !== 'string') return NOT_A_NUMBER;
  if (raw.length > MAX_NUMBER_LENGTH)
    return { problem: `Too long: ${MAX_NUMBER_LENGTH} characters at most` };
  const text = straighten(raw);
  const unsigned = readUnsigned(text.replace(/^[-+] ?/, ''), unit);
  return scaled(unsigned, text.startsWith('-') ? -1 : 1);
}

/** What was typed as a number, or undefined while it is not one. */
export function numberIn(raw: unknown, unit: Unit) {
  const reading = readNumber(raw, unit);
  return 'value' in reading ? reading.value : undefined;
}
