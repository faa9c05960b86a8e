// Plain elements, because the browser builds of react-native-svg and expo-image are too slow for list rows.
import { createElement, useEffect, useState, type ReactNode } from 'react';
import { ROUND_STROKE, type DrawingProps, type IconShapeProps, type PictureProps } from './graphics-props';
import { createTileStyle } from './theme';

const ICON_STYLE = { flexShrink: 0 };
const PICTURE_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

export function IconShape({ icon, color, size, isFilled }: IconShapeProps): ReactNode {
  return (
    <svg
      aria-hidden
      viewBox="0 0 24 24"
      width={size}
      height={size}
      fill={isFilled ? color : 'none'}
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

/** An <img> cannot send a header, and a token must never be in a URL. */
function PrivatePicture({ uri = '', token, ...props }: PictureProps): ReactNode {
  const [loaded, setLoaded] = useState<{ uri: string; objectUrl: string }>();
  useEffect(() => {
    const controller = new AbortController();
    const loading = fetch(uri, {
      headers: { Authorization: `Bearer ${token}` },
      cache: 'no-store',
      signal: controller.signal,
    })
      .then(async (response) => URL.createObjectURL(await response.blob()))
      // The placeholder stays.
      .catch(() => undefined);
    void loading.then((objectUrl) => objectUrl && setLoaded({ uri, objectUrl }));
    return () => {
      controller.abort();
      void loading.then((objectUrl) => objectUrl && URL.revokeObjectURL(objectUrl));
    };
  }, [uri, token]);
  return loaded?.uri === uri && <Picture {...props} uri={loaded.objectUrl} />;
}

export function Picture({ uri, token, fit = 'cover', tileSize, onError }: PictureProps): ReactNode {
  if (token) return <PrivatePicture uri={uri} token={token} fit={fit} onError={onError} />;
  // The key stops a recycled row from showing its previous image while the next one loads.
  return (
    <img
      key={uri}
      alt=""
      src={uri}
      decoding="async"
      draggable={false}
      onError={onError}
      style={{ ...(tileSize ? createTileStyle(tileSize) : PICTURE_STYLE), objectFit: fit }}
    />
  );
}

export function Drawing({ width, height, paths }: DrawingProps): ReactNode {
  return (
    <svg aria-hidden viewBox={`0 0 ${width} ${height}`} style={PICTURE_STYLE}>
      {paths.map((path, index) => (
        <path key={index} {...ROUND_STROKE} {...path} />
      ))}
    </svg>
  );
}
