import { fitUploadDimensions } from '@workout/core/model/image';
import type { Photos, PreparedImage } from '../device';
import { encodeWithinLimit, postForm } from '../upload';
import { pickFile } from './pick-file';

const DATA_URL_PREFIX = 'data:image/jpeg;base64,';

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
    const file = await pickFile({ accept: 'image/*', ...(source === 'camera' && { capture: 'environment' }) });
    return file ? prepareImage(file) : 'cancelled';
  },
  async uploadImage(request) {
    const form = new FormData();
    form.append('file', await (await fetch(DATA_URL_PREFIX + request.image.base64)).blob(), 'photo.jpg');
    return postForm(request, form);
  },
};
