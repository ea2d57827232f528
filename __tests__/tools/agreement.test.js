import * as fc from 'fast-check';
import { calculate } from '@/utils/calculate';
import { NEC } from '@/utils/code/editions';
import { sizeBelow } from '@/utils/code/wire';
import { readNumber } from '@/utils/form/number';
import { show } from '@/utils/format/quantity';
import { convertedTo } from '@/utils/format/temperature';
import { holds } from './holds';

const { tables } = NEC[2014];
const between = (min, max) => fc.double({ min, max, noNaN: true });
const whole = (min, max) => fc.integer({ min, max });
const metal = fc.constantFrom('cu', 'al');

describe('the conduit tools', () => {
  const conduit = fc.constantFrom(...tables.conduit.rows.filter((row) => row.tradeSize !== '3/8'));
  const wire = fc
    .constantFrom(...tables.wireArea.rows, ...tables.compactWireArea.rows)
    .map(({ type, size }) => ({ wireType: type, size }));
  const fits = (year, inputs) => calculate('conduit-fill', year, inputs).values.fits;

  test('the size found fits, and no smaller one does', () =>
    holds(
      conduit,
      fc.array(fc.tuple(wire, whole(1, 6)), { minLength: 1, maxLength: 3 }),
      fc.boolean(),
      (year, { type: conduitType }, rows, nipple) => {
        const job = {
          conduitType,
          nipple,
          wires: rows.map(([each, count]) => ({ ...each, count })),
        };
        const first = tables.conduit.rows.find(
          ({ type, tradeSize }) =>
            type === conduitType && tradeSize !== '3/8' && fits(year, { ...job, tradeSize }),
        );
        expect(calculate('conduit-size', year, job).values?.tradeSize).toBe(first?.tradeSize);
      },
    ));

  test('the most wires fit, and a few more do not', () =>
    holds(conduit, wire, fc.boolean(), (year, { type: conduitType, tradeSize }, each, nipple) => {
      const job = { conduitType, tradeSize, nipple };
      const { maxCount } = calculate('conduit-max-wires', year, { ...job, ...each }).values;
      fc.pre(maxCount < 197);
      const holdsCount = (count) => fits(year, { ...job, wires: [{ ...each, count }] });
      if (maxCount > 0) expect(holdsCount(maxCount)).toBe(true);
      expect([1, 2, 3].map((more) => holdsCount(maxCount + more))).toEqual([false, false, false]);
    }));
});

test('a wire from wire-size passes ampacity, and the size below does not', () =>
  holds(
    between(1, 300),
    fc.record({
      material: metal,
      insulationC: fc.constantFrom(60, 75, 90),
      terminationC: fc.constantFrom(60, 75),
      ambient: whole(0, 45),
      conductorCount: whole(1, 12),
    }),
    (year, loadAmps, conditions) => {
      const sized = calculate('wire-size', year, { ...conditions, loadAmps });
      fc.pre(sized.ok);
      const serves = (size) => {
        const { ok, values } = calculate('ampacity', year, { ...conditions, size });
        const device = ok && Math.max(values.maxDeviceAmps, values.nextUpDeviceAmps);
        return ok && values.ampacityAmps >= loadAmps - 1e-9 && device >= sized.values.deviceAmps;
      };
      expect([serves(sized.values.size), serves(sizeBelow(sized.values.size))]).toEqual([
        true,
        false,
      ]);
    },
  ));

test('the voltage drop modes invert each other', () =>
  holds(
    fc.record({
      size: fc.constantFrom(...tables.impedance.rows.slice(1).map(({ size }) => size)),
      material: metal,
      conduit: fc.constantFrom('pvc', 'aluminum', 'steel'),
      phase: fc.constantFrom(1, 3),
      sourceVolts: fc.constantFrom(120, 208, 240, 480),
      loadAmps: between(1, 200),
      lengthFt: between(20, 1000),
    }),
    (year, run) => {
      const drop = calculate('voltage-drop', year, run);
      fc.pre(drop.ok && drop.values.dropPercent <= 50);
      const inverse = (id) =>
        calculate(id, year, { ...run, maxDropPercent: drop.values.dropPercent }).values;
      expect(inverse('vd-max-length').maxLengthFt).toBeCloseTo(run.lengthFt, 6);
      expect(inverse('vd-max-load').dropLimitedAmps).toBeCloseTo(run.loadAmps, 6);
      expect(inverse('vd-wire-size').dropSize).toBe(run.size);
    },
  ));

test('a displayed fraction reads back within half a step', () =>
  holds(between(0, 120_000), fc.constantFrom(8, 16), (_year, inches, fractionDenominator) => {
    const text = show(inches, 'inches', { bendDisplay: 'fraction', fractionDenominator });
    const error = Math.abs(readNumber(text, 'inches').value - inches);
    expect(error).toBeLessThanOrEqual(0.5 / fractionDenominator + 1e-9);
  }));

test('a temperature switched to the other unit and back is as it was typed', () =>
  holds(whole(-600, 2000), (_year, tenths) => {
    expect(convertedTo('F', convertedTo('C', tenths / 10))).toBe(tenths / 10);
    const degrees = Math.round(tenths / 10) + 0;
    expect(convertedTo('C', convertedTo('F', degrees))).toBe(degrees);
  }));

test('a choice counts the same however it is spelled', () => {
  expect(calculate('derating', '2014', { tempUnit: 'f' }).values.effectiveAmbient).toBe(86);
  expect(calculate('bend-radius', '2014', { tradeSize: '1 1/4' }).values.radiusIn).toBe(8);
});

test.each([
  // 6 AWG grows to 2 AWG, so the 10 AWG ground needs 26,251 cmil: just past 6 AWG.
  ['vd-wire-size', { loadAmps: 50, lengthFt: 300, sourceVolts: 240, terminationC: 60 }, '4'],
  ['dwelling-service', { ratingAmps: 200, material: 'al' }, '4'],
])('the link from %s opens a grounding tool that answers', (id, inputs, size) => {
  const { handoff } = calculate(id, '2014', inputs);
  expect(calculate(handoff.toolId, '2014', handoff.inputs).values.size).toBe(size);
});

test('a nameplate that looks like kW or amps is questioned', () => {
  const warnsOf = (ratingVa) =>
    calculate('dwelling-standard', '2014', {
      areaFt2: 1500,
      loads: [{ kind: 'cooking', ratingVa }],
    }).notes.some(({ id }) => id === 'small-rating');
  expect(['12', '12 kW', '12,000'].map(warnsOf)).toEqual([true, false, false]);
});
