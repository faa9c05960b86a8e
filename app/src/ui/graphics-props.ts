import type { LucideIconData } from '@lucide/icons';

export interface IconShapeProps {
  icon: LucideIconData;
  color: string;
  size: number;
  isFilled: boolean;
}

/** A decorative image. */
export interface PictureProps {
  uri: string | undefined;
  /** Authorizes the request for a private image, which is then never cached on disk. */
  token?: string;
  /** Makes it a rounded square on white. Without this, it fills its parent. */
  tileSize?: number;
  fit?: 'cover' | 'contain';
  onError?: () => void;
}
