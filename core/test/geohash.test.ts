import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeGeohash, listNeighbourCells } from '../src/model/geohash';

const cells = fc
  .record({
    latitude: fc.integer({ min: -90_000, max: 90_000 }),
    longitude: fc.integer({ min: -180_000, max: 180_000 }),
  })
  .map(({ latitude, longitude }) => encodeGeohash({ latitude: latitude / 1000, longitude: longitude / 1000 }));

test('a position is reduced to five characters', () => {
  expect(encodeGeohash({ latitude: 52.5163, longitude: 13.3777 })).toBe('u33db');
});

test.each([
  ['gcpuz', 'u10hb'],
  ['xbpbp', '80000'],
])('%s and %s are neighbours without a common prefix', (cell, neighbour) => {
  expect(listNeighbourCells(cell)).toContain(neighbour);
});

test('a polar cell has five neighbours', () => {
  expect(listNeighbourCells('zzzzz')).toHaveLength(5);
});

test('being neighbours is mutual', () => {
  fc.assert(
    fc.property(cells, (cell) =>
      listNeighbourCells(cell).every((neighbour) => listNeighbourCells(neighbour).includes(cell)),
    ),
  );
});
