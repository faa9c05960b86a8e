import sharp from 'sharp';

export const GPS_MARKER = 'gps-marker';

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

/** The stored size and the stored corner that each EXIF orientation shows as 60×40 with that corner at the top left. */
const STORED_LAYOUTS = {
  1: [60, 40, 'northwest'],
  2: [60, 40, 'northeast'],
  3: [60, 40, 'southeast'],
  4: [60, 40, 'southwest'],
  5: [40, 60, 'northwest'],
  6: [40, 60, 'southwest'],
  7: [40, 60, 'southeast'],
  8: [40, 60, 'northeast'],
};
export const ORIENTATIONS = Object.keys(STORED_LAYOUTS).map(Number);
export const UPRIGHT_IMAGE = { width: 60, height: 40, hasBlackTopLeft: true, hasMetadata: false };

/** Returns a JPEG with GPS tags that looks like `UPRIGHT_IMAGE` once its orientation is applied. */
export function createCameraJpeg(orientation) {
  const [width, height, gravity] = STORED_LAYOUTS[orientation];
  return createImage(width, height)
    .composite([{ input: { create: { width: 16, height: 16, channels: 3, background: 'black' } }, gravity }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1', GPSMapDatum: GPS_MARKER } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

export async function describeImage(bytes) {
  const { width, height, exif, xmp } = await sharp(bytes).metadata();
  const [topLeftRed] = await sharp(bytes).raw().toBuffer();
  return { width, height, hasBlackTopLeft: topLeftRed < 50, hasMetadata: Boolean(exif ?? xmp) };
}
