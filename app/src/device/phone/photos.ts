import { fitUploadDimensions } from '@workout/core/model/image';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { Photos, PreparedImage } from '../device';
import { encodeWithinLimit, postForm } from '../upload';

/** The picker returns the original file, which can be a HEIC with its GPS position. Only its pixels are kept. */
async function prepareImage(uri: string): Promise<PreparedImage> {
  // Decoding applies the EXIF orientation, which the dimensions from the picker may ignore.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const image = await ImageManipulator.manipulate(original).resize(fitUploadDimensions(original)).renderAsync();
  const base64 = await encodeWithinLimit(async (compress) => {
    const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
    return file.base64().finally(() => file.delete());
  });
  return { base64, width: image.width, height: image.height };
}

export const phonePhotos: Photos = {
  async pickPhoto(source) {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
    const launchPicker = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset ? prepareImage(asset.uri) : 'cancelled';
  },

  async recoverPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset && prepareImage(asset.uri);
  },

  uploadImage(request) {
    // React Native streams a form part from a file, and cannot build a Blob from bytes.
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    file.write(request.image.base64, { encoding: 'base64' });
    const form = new FormData();
    form.append('file', { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
    return postForm(request, form).finally(() => file.delete());
  },
};
