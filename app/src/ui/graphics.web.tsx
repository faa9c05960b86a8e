// Plain elements, because the browser builds of react-native-svg and expo-image are too slow for list rows.
import { createElement, type ReactNode } from 'react';
import type { IconShapeProps, PictureProps } from './graphics-props';

const ICON_STYLE = { flexShrink: 0 };
const PICTURE_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

export function IconShape({ icon, color, size }: IconShapeProps): ReactNode {
  return (
    <svg
      aria-hidden
      viewBox="0 0 24 24"
      width={size}
      height={size}
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={ICON_STYLE}
    >
      {icon.node.map(([tagName, attributes]) => createElement(tagName, attributes))}
    </svg>
  );
}

export function Picture({ uri, onError }: PictureProps): ReactNode {
  // The key stops a recycled row from showing its previous image while the next one loads.
  return (
    <img
      key={uri}
      alt=""
      src={uri}
      loading="lazy"
      decoding="async"
      draggable={false}
      onError={onError}
      style={PICTURE_STYLE}
    />
  );
}
