export const MAX_UPLOAD_BYTES = 2 * 1024 * 1024;

/** The long edge of each stored size, in pixels. */
export const IMAGE_SIZES = { small: 480, medium: 1080, full: 1600 };
export type ImageSize = keyof typeof IMAGE_SIZES;
export const IMAGE_SIZE_NAMES = Object.keys(IMAGE_SIZES) as ImageSize[];

export interface Dimensions {
  width: number;
  height: number;
}

/** Scales `dimensions` down to the size that is uploaded. */
export function fitUploadDimensions({ width, height }: Dimensions): Dimensions {
  const scale = Math.min(1, IMAGE_SIZES.full / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
