import { MAX_UPLOAD_BYTES } from '@workout/core/model/image';
import type { Photos, UploadRequest } from './device';

const UPLOAD_TIMEOUT_MS = 120_000;
const JPEG_QUALITIES = [0.85, 0.6, 0.3];

/** Returns the base64 of the best quality that fits the upload limit. */
export async function encodeWithinLimit(encodeJpeg: (quality: number) => Promise<string> | string): Promise<string> {
  for (const quality of JPEG_QUALITIES) {
    const base64 = await encodeJpeg(quality);
    if ((base64.length * 3) / 4 <= MAX_UPLOAD_BYTES) return base64;
  }
  throw new Error(`The image exceeds ${MAX_UPLOAD_BYTES} bytes at every quality`);
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export function postForm({ url, token, onProgress }: UploadRequest, form: FormData): ReturnType<Photos['uploadImage']> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(Math.min(1, loaded / total));
    request.onload = () => resolve({ status: request.status, bodyText: request.responseText });
    request.onerror = request.ontimeout = ({ type }) => reject(new Error(`The upload ended with: ${type}`));
    request.send(form);
  });
}
