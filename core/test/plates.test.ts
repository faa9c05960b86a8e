import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_BAR_SETUPS, loadBar, PLATE_WEIGHTS } from '../src/model/plates';

test.each([
  [100, 'kg', [25, 15]],
  [62.5, 'kg', [20, 1.25]],
  [315, 'lb', [45, 45, 45]],
  [20, 'kg', []],
])('%d %s needs %j per side', (totalWeight, unit, platesPerSide) => {
  expect(loadBar(totalWeight, DEFAULT_BAR_SETUPS[unit])).toEqual({ platesPerSide, totalWeight });
});

test('a weight that the plates cannot make is rounded down', () => {
  expect(loadBar(61, DEFAULT_BAR_SETUPS.kg).totalWeight).toBe(60);
});

test('a weight below the bar gives the empty bar', () => {
  expect(loadBar(5, DEFAULT_BAR_SETUPS.kg)).toEqual({ platesPerSide: [], totalWeight: 20 });
});

test('any weight that some plates make is loaded exactly, with no more plates', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...PLATE_WEIGHTS.kg)), (plates) => {
      const totalWeight = plates.reduce((total, plate) => total + 2 * plate, 7.5);
      const load = loadBar(totalWeight, { barWeight: 7.5, plateWeights: [...new Set(plates)] });
      expect(load.totalWeight).toBe(totalWeight);
      expect(load.platesPerSide.length).toBeLessThanOrEqual(plates.length);
      expect(load.platesPerSide).toEqual(load.platesPerSide.toSorted((left, right) => right - left));
    }),
  );
});
