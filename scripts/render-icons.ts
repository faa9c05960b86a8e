// Renders every icon and the splash image from app/assets/logo.svg.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from './root-directory';

interface Icon {
  path: string;
  size: number;
  /** The height of the logo, as a fraction of `size`. */
  logoScale: number;
  logoFill?: string;
  /** Transparent if absent. */
  background?: keyof typeof CORNER_RADII;
}

const APP_DIRECTORY = join(ROOT_DIRECTORY, 'app');
const ACCENT_FILL = 'url(#accent)';
const CORNER_RADII = { square: '0', rounded: '22%' };

const ICONS: Icon[] = [
  { path: 'assets/icon.png', size: 1024, logoScale: 0.68, background: 'square' },
  // Android's masks keep only a central circle with 61% of the size. The foreground is also the monochrome icon.
  { path: 'assets/adaptive-icon.png', size: 1024, logoScale: 0.44 },
  { path: 'assets/notification-icon.png', size: 96, logoScale: 0.92 },
  // Android crops the splash image to a circle of 192 dp.
  { path: 'assets/splash.png', size: 512, logoScale: 1, logoFill: ACCENT_FILL },
  { path: 'assets/favicon.png', size: 96, logoScale: 0.78, background: 'rounded' },
  // A maskable icon keeps only a central circle with 80% of the size.
  { path: 'public/icon-192.png', size: 192, logoScale: 0.62, background: 'square' },
  { path: 'public/icon-512.png', size: 512, logoScale: 0.62, background: 'square' },
];

function composeSvg(logoSvg: string, { size, logoScale, logoFill = 'white', background }: Icon): string {
  const margin = (size * (1 - logoScale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <linearGradient id="accent" x2="0" y2="1">
      <stop stop-color="#EE4430" />
      <stop offset="1" stop-color="#C41F18" />
    </linearGradient>
    ${background ? `<rect width="100%" height="100%" rx="${CORNER_RADII[background]}" fill="${ACCENT_FILL}" />` : ''}
    <g transform="translate(${margin} ${margin}) scale(${logoScale})" fill="${logoFill}">${logoSvg}</g>
  </svg>`;
}

const logoSvg = await readFile(join(APP_DIRECTORY, 'assets/logo.svg'), 'utf8');
for (const icon of ICONS) {
  const image = sharp(Buffer.from(composeSvg(logoSvg, icon)));
  // The App Store rejects an icon with an alpha channel.
  if (icon.background === 'square') image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(join(APP_DIRECTORY, icon.path));
}
