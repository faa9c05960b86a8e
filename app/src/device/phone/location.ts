import { encodeGeohash } from '@workout/core/model/geohash';
import * as Location from 'expo-location';

export async function readLocationCell(mayAsk: boolean): Promise<string | null> {
  // Checked first, because on Android even an answered request pauses and resumes the app.
  const permission = await Location.getForegroundPermissionsAsync();
  const shouldAsk = mayAsk && !permission.granted && permission.canAskAgain;
  const { granted } = shouldAsk ? await Location.requestForegroundPermissionsAsync() : permission;
  if (!granted || !(await Location.hasServicesEnabledAsync())) return null;

  const position =
    (await Location.getLastKnownPositionAsync({ maxAge: 600_000 })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
  return encodeGeohash(position.coords);
}
