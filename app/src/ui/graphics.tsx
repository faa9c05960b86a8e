import { buildLucideSvg } from '@lucide/icons/build';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, SvgXml } from 'react-native-svg';
import { ROUND_STROKE, type DrawingProps, type IconShapeProps, type PictureProps } from './graphics-props';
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

export function Drawing({ width, height, paths }: DrawingProps): ReactNode {
  return (
    <Svg aria-hidden viewBox={`0 0 ${width} ${height}`} width="100%" height="100%">
      {paths.map((path, index) => (
        <Path key={index} {...ROUND_STROKE} {...path} />
      ))}
    </Svg>
  );
}
