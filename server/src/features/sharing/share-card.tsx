import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Font } from 'satori';
import sharp from 'sharp';
import { limitImageConcurrency } from '../uploads/images';

export const CARD_SIZE = { width: 1200, height: 630 };

// Earlier fonts take precedence. They come from packages, because a host may have none.
const FONT_FILES = [
  '@fontsource/inter/files/inter-latin-700-normal.woff',
  '@fontsource/inter/files/inter-latin-ext-700-normal.woff',
  '@fontsource/inter/files/inter-cyrillic-700-normal.woff',
  '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-700-normal.woff',
];
const UNSUPPORTED_CHARACTERS = /[^\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Han}\p{P} -~]/gu;

// Width and height of each part of the logo, from left to right.
// prettier-ignore
const DUMBBELL_PARTS = [[9, 28], [12, 48], [30, 9], [12, 48], [9, 28]];

let fonts: Promise<Font[]> | undefined;

function loadFonts(): Promise<Font[]> {
  const require = createRequire(import.meta.url);
  return Promise.all(FONT_FILES.map(async (name) => ({ name, data: await readFile(require.resolve(name)) })));
}

export interface CardText {
  name: string;
  sentence: string;
}

async function drawCard(text: CardText): Promise<Buffer> {
  const [name, sentence] = [text.name, text.sentence].map((line) =>
    line.normalize().replace(UNSUPPORTED_CHARACTERS, ' '),
  );
  const sentenceWithBoundUnits = sentence?.replace(/(\d) /g, '$1\u00a0');
  // A Chinese character takes three bytes and is about twice as wide, so bytes approximate the width.
  const fontSize = Buffer.byteLength(text.sentence) > 90 ? 54 : 76;
  const { default: satori } = await import('satori');
  const svg = await satori(
    <div
      style={{
        ...CARD_SIZE,
        boxSizing: 'border-box',
        display: 'flex',
        flexDirection: 'column',
        justifyContent: 'space-between',
        padding: 72,
        borderLeft: '24px solid #d92d20',
        background: '#15171a',
        color: 'white',
      }}
    >
      <div style={{ fontSize: 44, color: '#ff7a6e' }}>{name}</div>
      <div style={{ fontSize, lineHeight: 1.15, letterSpacing: -1, wordBreak: 'break-word' }}>
        {sentenceWithBoundUnits}
      </div>
      <div style={{ display: 'flex', alignItems: 'center', gap: 3, fontSize: 32, color: '#b4b9c2' }}>
        {DUMBBELL_PARTS.map(([width, height]) => (
          <div style={{ width, height, borderRadius: 4, background: '#d92d20' }} />
        ))}
        <div style={{ marginLeft: 18 }}>Workout Exercise</div>
      </div>
    </div>,
    { ...CARD_SIZE, fonts: await (fonts ??= loadFonts()) },
  );
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export function renderShareCard(text: CardText): Promise<Buffer> {
  return limitImageConcurrency(() => drawCard(text));
}
