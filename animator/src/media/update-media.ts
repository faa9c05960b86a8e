import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MEDIA_DIRECTORY, type MediaEntry } from '@workout/catalog/media-manifest';
import { animateMotion } from '../motion/animate';
import { loadMotion } from '../motion/load-motions';
import { hashInputs } from './input-hash';
import { renderThumbnail } from './render-thumbnail';
import { renderVideo } from './render-video';

function hashFiles(paths: string[]): string {
  const hash = createHash('sha256');
  for (const path of paths) if (existsSync(path)) hash.update(readFileSync(path));
  return hash.digest('hex').slice(0, 10);
}

/** Renders the video and thumbnail of `id` and returns their new entry, or undefined if `currentEntry` still holds. */
export async function updateMedia(id: string, currentEntry?: MediaEntry): Promise<MediaEntry | undefined> {
  const motion = await loadMotion(id);
  const animations = animateMotion(motion);
  const inputHash = hashInputs(motion, animations);
  const videoPath = join(MEDIA_DIRECTORY, `${id}.mp4`);
  const thumbnailPath = join(MEDIA_DIRECTORY, `${id}.webp`);
  if (currentEntry?.inputHash === inputHash && currentEntry.contentHash === hashFiles([videoPath, thumbnailPath]))
    return undefined;

  const video = await renderVideo(motion, animations);
  const thumbnail = await renderThumbnail(motion, animations);
  writeFileSync(videoPath, video.bytes);
  writeFileSync(thumbnailPath, thumbnail);
  return {
    inputHash,
    contentHash: hashFiles([videoPath, thumbnailPath]),
    videoSeconds: Math.round(video.seconds),
    videoBytes: video.bytes.length,
  };
}
