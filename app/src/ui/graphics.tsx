import { buildLucideSvg } from '@lucide/icons/build';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { IconShapeProps, PictureProps } from './graphics-props';
import { createTileStyle } from './theme';

export function IconShape({ icon, color, size, isFilled }: IconShapeProps): ReactNode {
  return (
    <SvgXml
      aria-hidden
      xml={buildLucideSvg(icon, {
        color,
        includeDefaultClasses: false,
        hasA11yProp: true,
        attributes: { fill: isFilled ? color : 'none' },
      })}
      width={size}
      height={size}
    />
  );
}

export function Picture({ uri, token, fit, tileSize, onError }: PictureProps): ReactNode {
  return (
    <Image
      alt=""
      source={uri ? { uri, headers: token ? { Authorization: `Bearer ${token}` } : undefined } : null}
      contentFit={fit}
      recyclingKey={uri}
      cachePolicy={token ? 'memory' : 'memory-disk'}
      onError={onError}
      style={tileSize ? createTileStyle(tileSize) : StyleSheet.absoluteFill}
    />
  );
}
