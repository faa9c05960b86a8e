import { fitUploadDimensions } from '@workout/core/model/image';
import type { Photos, PhotoSource, PreparedImage } from '../device';
import { encodeWithinLimit, postForm } from '../upload';

const DATA_URL_PREFIX = 'data:image/jpeg;base64,';

function pickFile(source: PhotoSource): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari reports no change from an input that is outside the document.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

/** Drawing on a canvas applies the EXIF orientation and drops all metadata. */
async function prepareImage(file: File): Promise<PreparedImage> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = fitUploadDimensions(bitmap);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context');

  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const base64 = await encodeWithinLimit((quality) =>
    canvas.toDataURL('image/jpeg', quality).slice(DATA_URL_PREFIX.length),
  );
  return { base64, width, height };
}

export const browserPhotos: Photos = {
  async pickPhoto(source) {
    const file = await pickFile(source);
    return file ? prepareImage(file) : 'cancelled';
  },
  async uploadImage(request) {
    const form = new FormData();
    form.append('file', await (await fetch(DATA_URL_PREFIX + request.image.base64)).blob(), 'photo.jpg');
    return postForm(request, form);
  },
};
