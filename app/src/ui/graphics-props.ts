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

/** Decorative strokes that scale to fill their parent. */
export interface DrawingProps {
  width: number;
  height: number;
  paths: { d: string; stroke: string; strokeWidth: number }[];
}

export const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
