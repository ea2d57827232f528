import * as fc from 'fast-check';
import { calculate } from '@/utils/calculate';
import { NEC } from '@/utils/code/editions';
import { lookUpSupply } from '@/utils/code/grounding';
import { areaOf, sizesBetween } from '@/utils/code/wire';
import { withoutRow } from '@/utils/form/edit';
import { findTool } from '@/utils/tools/registry';
import { holds } from './holds';

const metal = fc.constantFrom('cu', 'al');
const run = fc.record({
  size: fc.constantFrom(...sizesBetween('1/0')),
  material: metal,
  count: fc.integer({ min: 1, max: 3 }),
});
const supply = fc.array(run, { minLength: 1, maxLength: 3 });
const area = (...call) => areaOf(calculate(...call).values.size);

test('a larger supply never gives a smaller conductor', () =>
  holds(
    supply,
    run,
    (year, rows, more) =>
      area('gec', year, { supply: [...rows, more] }) >= area('gec', year, { supply: rows }),
  ));

test('an electrode limit never raises a size', () =>
  holds(
    supply,
    fc.constantFrom('rod', 'concrete', 'ring'),
    metal,
    (year, rows, type, gecMaterial) =>
      area('gec', year, { supply: rows, gecMaterial, electrodes: [{ type, ringSize: '4/0' }] }) <=
      area('gec', year, { supply: rows, gecMaterial }),
  ));

test('the order of supply rows changes nothing', () =>
  holds(supply, (year, rows) =>
    expect(calculate('gec', year, { supply: [...rows].reverse() }).values).toEqual(
      calculate('gec', year, { supply: rows }).values,
    ),
  ));

test('upsizing never shrinks a ground', () => {
  const sizes = sizesBetween('3/0', '1000');
  holds(
    fc.integer({ min: 15, max: 200 }),
    fc.nat(sizes.length - 2),
    (year, deviceAmps, i) =>
      area('egc', year, { deviceAmps, circuitSize: sizes[i + 1] }) >=
      area('egc', year, { deviceAmps, circuitSize: sizes[i] }),
  );
});

describe.each(Object.entries(NEC))('%s', (year, nec) => {
  test.each(['cu', 'al'])(
    'every %s table row holds at its limit and yields just past it',
    (material) => {
      nec.tables.egc.rows.forEach((row, i, rows) => {
        const at = (deviceAmps) =>
          calculate('egc', year, { deviceAmps, egcMaterial: material }).values?.tableSize;
        expect([at(row.maxAmps), at(row.maxAmps + 1)]).toEqual([
          row[material],
          rows[i + 1]?.[material],
        ]);
      });
      for (const table of ['gec', 'bondingJumper'])
        nec.tables[table].rows.slice(0, -1).forEach((row, i) => {
          const limit = material === 'cu' ? row.maxCuCmil : row.maxAlCmil;
          const at = (cmil) =>
            lookUpSupply(nec, table, [{ size: '1000', material, count: cmil / 1e6 }]).source.row
              .index;
          expect([at(limit), at(limit + 1)]).toEqual([i, i + 1]);
        });
    },
  );

  test.each([
    [
      'gec',
      {
        supply: [{ size: '4/0', material: 'al' }],
        electrodes: [{ type: 'rod' }, { type: 'rod', from: 0 }],
      },
    ],
    ['egc', { deviceAmps: 20, circuitSize: '12' }],
    ['egc', { deviceAmps: 50, circuitSize: '6', terminationC: 60 }],
  ])('an everyday %s job has no warning', (id, inputs) =>
    expect(calculate(id, year, inputs).notes.filter(({ level }) => level === 'warning')).toEqual(
      [],
    ),
  );
});

test('removing an electrode repoints those run from it or listed after it', () =>
  expect(
    withoutRow(findTool('gec').fields.electrodes, [{}, { from: 0 }, { from: 1 }, { from: 2 }], 1),
  ).toEqual([{}, { from: 0 }, { from: 1 }]));
