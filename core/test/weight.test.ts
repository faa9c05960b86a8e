import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertWeight, parseWeightValue, WEIGHT_UNITS } from '../src/model/weight';

const weightValues = fc.integer({ min: 0, max: 300_000 }).map((hundredths) => hundredths / 100);

test.each([
  ['33,5', 33.5],
  ['33.5', 33.5],
  [' 80 ', 80],
  [',5', 0.5],
  ['12.', 12],
  ['１２。５', 12.5],
])('parses %j as %d', (text, expected) => {
  expect(parseWeightValue(text)).toBe(expected);
});

test.each(['', '.', '-5', '1e3', '0x10', '1,000', '1.2.3', '12 kg', '3001'])('refuses %j', (text) => {
  expect(parseWeightValue(text)).toBeUndefined();
});

test('both decimal separators give the typed value', () => {
  fc.assert(
    fc.property(weightValues, fc.constantFrom('.', ','), (value, separator) => {
      expect(parseWeightValue(String(value).replace('.', separator))).toBe(value);
    }),
  );
});

test('a weight in the requested unit is not rounded', () => {
  fc.assert(
    fc.property(weightValues, fc.constantFrom(...WEIGHT_UNITS), (value, unit) => {
      expect(convertWeight({ value, unit }, unit)).toEqual({ value, unit });
    }),
  );
});

test('a converted weight is rounded to 0.5', () => {
  expect(convertWeight({ value: 100, unit: 'kg' }, 'lb')).toEqual({ value: 220.5, unit: 'lb' });
  expect(convertWeight({ value: 135, unit: 'lb' }, 'kg')).toEqual({ value: 61, unit: 'kg' });
});
