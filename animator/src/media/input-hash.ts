import { createHash } from 'node:crypto';
import type { Animation } from '../motion/animate';
import type { MotionDefinition } from '../motion/motion';
import { listSoundCues } from './sound-cues';

/** Raise this when a change to `sculpt`, `render` or `media` alters the output: every clip is rendered again. */
const RENDERER_VERSION = 1;

/** Rounds away differences that no pixel would show. */
function roundNumbers(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Math.round(value * 2000) : value;
}

/** Hashes the evaluated scene, so that renaming or reformatting source code does not change the result. */
export function hashInputs(motion: MotionDefinition, animations: Animation[]): string {
  const { primaryMuscles, secondaryMuscles = [], thumbnail, timeline } = motion;
  const views = animations.map(({ cameraAngle, peakIndex, frames }) => [
    cameraAngle.azimuth,
    cameraAngle.elevation,
    peakIndex,
    frames.map(({ skeleton, parts, inhalation }) => [
      inhalation,
      [skeleton.arms.left, skeleton.arms.right].map(({ hand }) => [hand.from, hand.to, hand.weight]),
      [...skeleton.bones, ...parts].map(({ position, rotation }) => [position.toArray(), rotation.toArray()]),
      parts.map(({ shape, material, isFixed }) => [Object.values(shape), material, isFixed]),
    ]),
  ]);
  const cues = listSoundCues(timeline).map(({ sound, startSeconds, seconds }) => [sound, startSeconds, seconds]);
  const inputs = [
    RENDERER_VERSION,
    primaryMuscles.toSorted(),
    secondaryMuscles.toSorted(),
    thumbnail?.pose,
    thumbnail?.cameraIndex,
    cues,
    views,
  ];
  return createHash('sha256').update(JSON.stringify(inputs, roundNumbers)).digest('hex').slice(0, 16);
}
