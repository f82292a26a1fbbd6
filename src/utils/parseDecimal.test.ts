import fc from 'fast-check';
import { parseDecimal } from './parseDecimal';

const PRESSURE = { min: 700, max: 1100 };

test.each([
  ['20,5', 20.5],
  ['0,745', 0.745],
  ['.74', 0.74],
  ['20.', 20],
  ['1013,2', 1013.2],
  ['1,013.2', 1013.2],
  ['1.013,2', 1013.2],
  ['1 013,2', 1013.2],
  ['1\u202f013,2', 1013.2],
  ["1'013.2", 1013.2],
  ['  15 ', 15],
  ['−3', -3],
  ['- 106,8', -106.8],
  ['+4', 4],
  ['-0', 0],
])('%j has the one reading %d, in range or not', (text, expected) => {
  expect(parseDecimal(text, PRESSURE)).toBe(expected);
});

test.each([
  '',
  ' ',
  '-',
  ',',
  '12abc',
  '1e3',
  '0x10',
  '1,2,3',
  '1.013.2',
  '10 13',
  '--3',
  'Infinity',
])('%j is not a number', (text) => expect(parseDecimal(text, PRESSURE)).toBeNull());

describe('text with two readings', () => {
  it('is thousands in a whole-number field', () => {
    expect(parseDecimal('1.200', { min: -100, max: 4000, whole: true })).toBe(1200);
  });

  it('takes the reading that is in range elsewhere', () => {
    expect(parseDecimal('1,013', PRESSURE)).toBe(1013);
    expect(parseDecimal('1,013', { min: 0.7, max: 1.5 })).toBe(1.013);
  });

  it('is refused when the range does not decide', () => {
    expect(parseDecimal('1,013', { min: 0, max: 2000 })).toBeNull();
    expect(parseDecimal('1,013', { min: 5, max: 10 })).toBeNull();
  });
});

it('reads back whatever the four languages print', () => {
  const language = fc.constantFrom('en', 'it', 'es', 'fr');
  fc.assert(
    fc.property(language, fc.integer({ min: 70000, max: 110000 }), (locale, hundredths) => {
      const value = hundredths / 100;
      expect(parseDecimal(value.toLocaleString(locale), PRESSURE)).toBe(value);
    }),
  );
});

it('gives a finite number or null for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const value = parseDecimal(text, PRESSURE);
      expect(value === null || Number.isFinite(value)).toBe(true);
    }),
  );
});
