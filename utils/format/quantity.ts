import type { Display } from '@/types/outcome';
import type { Unit } from '@/types/unit';
import { roundDown, roundHalfUp } from '@/utils/arithmetic';
import { UNITS } from './units';

export const DEFAULT_DISPLAY: Display = { bendDisplay: 'fraction', fractionDenominator: 16 };
export const NO_VALUE = '—';

/** Rounds halves up and groups thousands, the same on every device. */
export function formatNumber(n: number, decimals: number, { fixed = false, down = false } = {}) {
  const scale = 10 ** decimals;
  const rounded = (down ? roundDown : roundHalfUp)(n * scale) / scale;
  const [whole = '', fraction = ''] = rounded.toFixed(decimals).split('.');
  const kept = fixed ? fraction : fraction.replace(/^(\d*?)0*$/, '$1');
  return whole.replace(/\B(?=(\d{3})+$)/g, ',') + (kept && `.${kept}`);
}

export function formatFraction(n: number, denominator: number) {
  const steps = roundHalfUp(n * denominator);
  const whole = Math.floor(steps / denominator);
  let [top, bottom] = [steps % denominator, denominator];
  if (top === 0) return String(whole);
  while (top % 2 === 0) [top, bottom] = [top / 2, bottom / 2];
  return `${whole || ''} ${top}/${bottom}`.trim();
}

export function withUnit(text: string, unit: Unit) {
  const { symbol } = UNITS[unit];
  return ['', '%', '°'].includes(symbol) ? text + symbol : `${text} ${symbol}`;
}

export function show(n: number | null | undefined, unit: Unit, display = DEFAULT_DISPLAY) {
  if (n == null || !Number.isFinite(n)) return NO_VALUE;
  const { decimals, fixed, roundsDown } = UNITS[unit];
  const text =
    unit === 'inches' && display.bendDisplay === 'fraction'
      ? formatFraction(n, display.fractionDenominator)
      : formatNumber(n, decimals, { fixed, down: roundsDown });
  return withUnit(text, unit);
}

/** An input as it was given, so that a reader can repeat the calculation. */
export const showExactly = (n: number, unit: Unit) =>
  withUnit(
    unit === 'inches' && Number.isInteger(n * 64) ? formatFraction(n, 64) : formatNumber(n, 6),
    unit,
  );

/** A factor as a whole percent: "80%". */
export const showShare = (share: number) => show(share * 100, 'percent');
