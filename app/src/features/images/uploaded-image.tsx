import type { ImageSize } from '@workout/core/model/image';
import type { ReactNode } from 'react';
import { useDevice } from '../../data/app-data';
import { useToken } from '../../data/user';
import { Picture } from '../../ui/graphics';

interface UploadedImageProps {
  url: string;
  size: ImageSize;
  /** A member's own image can be private, so it is requested with their token. */
  isOwn: boolean;
  fit?: 'cover' | 'contain';
}

export function UploadedImage({ url, size, isOwn, fit }: UploadedImageProps): ReactNode {
  const uri = `${useDevice().apiUrl}${url}?size=${size}`;
  return isOwn ? <OwnImage uri={uri} fit={fit} /> : <Picture uri={uri} fit={fit} />;
}

function OwnImage(props: { uri: string; fit: UploadedImageProps['fit'] }): ReactNode {
  const token = useToken();
  return token && <Picture {...props} token={token} />;
}
