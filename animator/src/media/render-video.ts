import type { Animation } from '../motion/animate';
import type { Motion } from '../motion/motion';
import { FRAMES_PER_SECOND } from '../motion/timelines';
import { layOutViewports } from '../render/framing';
import { createViewRenderer } from '../render/view-renderer';
import { encodeVideo, VIDEO_SIZE } from './encode-video';
import { listSoundCues } from './sound-cues';
import { synthesizeSound } from './synthesize-sound';
import { createWhiteImage, drawViewport } from './yuv-image';

/** A shorter loop is repeated, because players pause briefly whenever they restart a file. */
const MIN_VIDEO_SECONDS = 2.5;

/** For each frame, the index of the first frame that shows the same scene in every view. */
function listSourceIndices(animations: [Animation, Animation]): number[] {
  const indices = [...animations[0].frames.keys()];
  return indices.map((index) =>
    indices.findIndex((earlier) => animations.every(({ frames }) => frames[earlier] === frames[index])),
  );
}

/** Renders each distinct image once, and keeps it only until its last use. */
function* generateImages(
  sourceIndices: number[],
  renderImage: (frameIndex: number) => Uint8Array,
): Generator<Uint8Array> {
  const images = new Map<number, Uint8Array>();
  for (const [position, sourceIndex] of sourceIndices.entries()) {
    const image = images.get(sourceIndex) ?? renderImage(sourceIndex);
    if (sourceIndices.includes(sourceIndex, position + 1)) images.set(sourceIndex, image);
    else images.delete(sourceIndex);
    yield image;
  }
}

export async function renderVideo(
  motion: Motion,
  animations: [Animation, Animation],
): Promise<{ bytes: Buffer; seconds: number }> {
  const views = await Promise.all(
    layOutViewports(animations, VIDEO_SIZE).map(async (viewport) => ({
      viewport,
      renderView: await createViewRenderer(viewport.animation.frames, viewport.camera, motion),
    })),
  );
  const renderImage = (frameIndex: number): Uint8Array => {
    const image = createWhiteImage();
    for (const { viewport, renderView } of views)
      drawViewport(image, viewport, renderView(viewport.animation.frames[frameIndex]!));
    return image;
  };

  const sourceIndices = listSourceIndices(animations);
  const loopSeconds = sourceIndices.length / FRAMES_PER_SECOND;
  const loopSound = new Uint8Array(synthesizeSound(listSoundCues(motion.timeline), loopSeconds).buffer);
  const loops = Array.from({ length: Math.ceil(MIN_VIDEO_SECONDS / loopSeconds) });
  const bytes = await encodeVideo(
    generateImages(
      loops.flatMap(() => sourceIndices),
      renderImage,
    ),
    Buffer.concat(loops.map(() => loopSound)),
  );
  return { bytes, seconds: loops.length * loopSeconds };
}
