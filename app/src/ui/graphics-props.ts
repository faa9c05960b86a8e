import type { LucideIconData } from '@lucide/icons';

export interface IconShapeProps {
  icon: LucideIconData;
  color: string;
  size: number;
}

/** A decorative image that fills its parent. */
export interface PictureProps {
  uri: string | undefined;
  onError?: () => void;
}
