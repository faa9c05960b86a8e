import { SIDES } from '../body/sides';
import { getGripTransform } from '../gear/grips';
import { measurePartDistance } from '../gear/part-distance';
import { measureAngle, rotateVector } from '../math/vector';
import { summarizeReadings, type CheckResult, type Reading } from './results';
import type { Snapshot } from './snapshots';

const MAX_HANDLE_GAP = 0.004;
/** A handle may lie somewhat diagonally in the palm. */
const MAX_HANDLE_ANGLE = 28;
const MAX_LOAD_GAP = 0.015;

/** Every gripping hand holds a handle that runs through its fist. */
export function checkGrips(snapshots: Snapshot[]): CheckResult[] {
  const gaps: Reading[] = [];
  const angles: Reading[] = [];
  for (const { frame, frameIndex } of snapshots) {
    for (const side of SIDES) {
      const { from, to } = frame.skeleton.arms[side].hand;
      if (from !== 'grip' || to !== 'grip') continue;
      const grip = getGripTransform(frame.skeleton, side);
      const handles = frame.parts.filter((part) => part.isHandle && part.shape.kind === 'cylinder');
      const [nearest] = handles
        .map((part) => ({ part, gap: measurePartDistance(part, grip.position) }))
        .sort((first, second) => first.gap - second.gap);
      gaps.push({ value: nearest?.gap ?? 1, frameIndex, subject: nearest ? side : 'no handle' });
      if (!nearest || nearest.part.material === 'band') continue;
      const angle = measureAngle(
        rotateVector([0, 0, 1], grip.rotation),
        rotateVector([0, 1, 0], nearest.part.rotation),
      );
      angles.push({ value: Math.min(angle, 180 - angle), frameIndex, subject: side });
    }
  }
  return [
    ...summarizeReadings('grip gap', 'm', [-Infinity, MAX_HANDLE_GAP], gaps),
    ...summarizeReadings('grip angle', '°', [-Infinity, MAX_HANDLE_ANGLE], angles),
  ];
}

/** A carried load touches the body instead of floating between the hands. */
export function checkLoadContact(snapshots: Snapshot[]): CheckResult[] {
  const readings = snapshots.flatMap(({ frame, frameIndex, proximities }) => {
    const loadNames = new Set(frame.parts.filter((part) => part.mass && !part.isFixed).map(({ name }) => name));
    return [...loadNames].map((name) => ({
      value: Math.min(1, ...proximities.filter(({ part }) => part.name === name).map(({ gap }) => gap)),
      frameIndex,
      subject: name,
    }));
  });
  return summarizeReadings('floating load', 'm', [-Infinity, MAX_LOAD_GAP], readings);
}
