import sharp from 'sharp';
import type { Animation } from '../motion/animate';
import type { Motion } from '../motion/motion';
import { frameSingleView } from '../render/framing';
import { createViewRenderer } from '../render/view-renderer';

const THUMBNAIL_SIZE = 384;
const RENDER_SIZE = { width: 2 * THUMBNAIL_SIZE, height: 2 * THUMBNAIL_SIZE };

/** Returns the bytes of a square WebP image. */
export async function renderThumbnail(motion: Motion, animations: [Animation, Animation]): Promise<Buffer> {
  // The id's length is an arbitrary but stable way to show each body in about half of the library.
  const { pose = 'peak', cameraIndex = motion.id.length % 2 === 0 ? 0 : 1 } = motion.thumbnail ?? {};
  const { frames, peakIndex, cameraAngle } = animations[cameraIndex];
  const frame = frames[{ start: 0, middle: Math.round(peakIndex / 2), peak: peakIndex }[pose]]!;
  const renderView = await createViewRenderer([frame], frameSingleView([frame], cameraAngle, RENDER_SIZE), motion);
  return sharp(renderView(frame), { raw: { ...RENDER_SIZE, channels: 3 } })
    .resize(THUMBNAIL_SIZE)
    .webp({ quality: 82, smartSubsample: true })
    .toBuffer();
}
