import type { LucideIconData } from '@lucide/icons';

export interface IconShapeProps {
  icon: LucideIconData;
  color: string;
  size: number;
  isFilled: boolean;
}

/** A decorative image that fills its parent. */
export interface PictureProps {
  uri: string | undefined;
  /** Authorizes the request for a private image, which is then never cached on disk. */
  token?: string;
  fit?: 'cover' | 'contain';
  onError?: () => void;
}
