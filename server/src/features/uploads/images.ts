import { ApiError } from '@workout/core/api/errors';
import { IMAGE_SIZE_NAMES, IMAGE_SIZES, type Dimensions, type ImageSize } from '@workout/core/model/image';
import sharp, { type ResizeOptions, type Sharp } from 'sharp';
import { createCpuLimit } from '../../cpu-limits';

const MAX_MEGAPIXELS = 33;
const JPEG_OR_PNG_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a)/;

export const limitImageConcurrency = createCpuLimit(1);

// No image is processed twice, so the cache would only hold memory.
sharp.cache(false);

export interface EncodedImage extends Dimensions {
  placeholderColor: string;
  files: { size: ImageSize; bytes: Uint8Array }[];
}

function createImageError(cause: string): ApiError {
  return new ApiError('invalid_image', `Invalid file: ${cause}`, { file: cause });
}

function getResizeOptions(size: ImageSize): ResizeOptions {
  return { width: IMAGE_SIZES[size], height: IMAGE_SIZES[size], fit: 'inside', withoutEnlargement: true };
}

async function encodeSizes(bytes: Buffer): Promise<EncodedImage> {
  const { data: pixels, info } = await sharp(bytes, { limitInputPixels: MAX_MEGAPIXELS * 1e6, autoOrient: true })
    .resize(getResizeOptions('full'))
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch((error: Error) => {
      throw createImageError(
        error.message.includes('pixel limit') ? `More than ${MAX_MEGAPIXELS} megapixels` : 'Truncated or corrupt image',
      );
    });

  // Encoding from raw pixels cannot carry any metadata over.
  const { width, height, channels } = info;
  const loadPixels = (): Sharp => sharp(pixels, { raw: { width, height, channels } });
  const files: EncodedImage['files'] = [];
  for (const size of IMAGE_SIZE_NAMES) {
    files.push({ size, bytes: await loadPixels().resize(getResizeOptions(size)).jpeg({ quality: 82 }).toBuffer() });
  }
  const meanColor = await loadPixels().resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  return { width, height, placeholderColor: `#${meanColor.toString('hex', 0, 3)}`, files };
}

/** Returns an upright JPEG without metadata in each size. */
export async function reencodeImage(bytes: Buffer): Promise<EncodedImage> {
  // sharp would also decode SVG, TIFF and more.
  if (!JPEG_OR_PNG_SIGNATURE.test(bytes.toString('hex', 0, 8))) throw createImageError('Not a JPEG or PNG');
  return limitImageConcurrency(() => encodeSizes(bytes));
}
