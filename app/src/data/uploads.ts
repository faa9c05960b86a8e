import { buildPath, parseResponse } from '@workout/core/api/client';
import type { Device, PreparedImage } from '../device/device';
import type { Account } from './app-data';

export type ProgressListener = (fraction: number) => void;

/** Returns the key of the upload. */
export async function uploadImage(
  device: Device,
  account: Account,
  image: PreparedImage,
  onProgress?: ProgressListener,
): Promise<string> {
  try {
    const url = device.apiUrl + buildPath('uploadImage', {});
    const { status, bodyText } = await device.photos.uploadImage({
      url,
      token: await account.readToken(),
      image,
      onProgress,
    });
    return parseResponse<'uploadImage'>(status, bodyText).key;
  } catch (error) {
    device.monitor?.reportError(error, 'upload');
    throw error;
  }
}

export function toDataUri(image: PreparedImage): string {
  return `data:image/jpeg;base64,${image.base64}`;
}
