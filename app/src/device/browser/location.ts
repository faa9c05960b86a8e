import { encodeGeohash } from '@workout/core/model/geohash';

export function readLocationCell(): Promise<string | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(encodeGeohash(coords)),
      () => resolve(null),
      { maximumAge: 600_000, timeout: 20_000 },
    );
  });
}
