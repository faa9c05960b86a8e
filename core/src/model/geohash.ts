import ngeohash from 'ngeohash';
import * as v from 'valibot';

/** A cell of about 5 × 5 km. */
const GEOHASH_LENGTH = 5;

export const GeohashSchema = v.pipe(v.string(), v.regex(/^[0-9b-hjkmnp-z]{5}$/, 'Expected a geohash of 5 characters'));

export function encodeGeohash({ latitude, longitude }: { latitude: number; longitude: number }): string {
  return ngeohash.encode(latitude, longitude, GEOHASH_LENGTH);
}

/** Longitude wraps at 180°, but latitude ends at the poles, so a polar cell has five neighbours. */
export function listNeighbourCells(geohash: string): string[] {
  const { latitude, longitude, error: halfSize } = ngeohash.decode(geohash);
  return [-2, 0, 2]
    .flatMap((northSteps) =>
      [-2, 0, 2].map((eastSteps) => ({
        latitude: latitude + northSteps * halfSize.latitude,
        longitude: ((longitude + eastSteps * halfSize.longitude + 540) % 360) - 180,
      })),
    )
    .filter((center) => Math.abs(center.latitude) < 90)
    .map(encodeGeohash)
    .filter((cell) => cell !== geohash);
}
