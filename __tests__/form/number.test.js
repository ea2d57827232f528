import { readNumber } from '@/utils/form/number';

test.each([
  [' 12. ', 12],
  ['.5', 0.5],
  ['12,000.5', 12000.5],
  ['1,5', 1.5],
  ['0,125', 0.125],
  ['3 1/2', 3.5],
  ['3-1/2', 3.5],
  ['3½', 3.5],
  ['3 1/2”', 3.5],
  ['6 IN', 6],
  [`2' 3"`, 27],
  ['2 ft 3 1/2 in', 27.5],
  ["2'", 24],
])('%s inches reads as %d', (text, value) => expect(readNumber(text, 'inches')).toEqual({ value }));

test.each(['abc', '12abc', '1e3', '1.2.3', '3/0', '6 mm', '1'.repeat(31)])(
  '%s is refused',
  (text) => expect(readNumber(text, 'inches')).toHaveProperty('problem'),
);

test('a missing space is questioned', () =>
  expect(readNumber('31/2', 'inches')).toEqual({ problem: 'Did you mean 3 1/2?' }));
