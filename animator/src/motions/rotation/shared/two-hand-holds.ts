import type { PoseChanges, Triple } from '../../../authoring';

/** The left hand grips a cable handle at `target`, relative to the shoulders in chest axes, and the right covers it. */
export function claspHandle(target: Triple): PoseChanges {
  const arm = { axes: 'chest', palm: 'inward', elbowDirection: [0.7, -1, -0.2] } as const;
  return {
    leftArm: { ...arm, anchor: 'shoulder', target, hand: 'grip' },
    rightArm: { ...arm, anchor: 'leftPalm', target: [-0.045, 0, 0.012], hand: 'relaxed', retraction: -6 },
  };
}

/** Both palms face `center`, an offset from the shoulders in chest axes, from `halfWidth` to either side. */
export function holdBetweenPalms([x, y, z]: Triple, halfWidth: number): PoseChanges {
  const arm = {
    anchor: 'shoulder',
    axes: 'chest',
    palm: 'inward',
    wrist: -12,
    elbowDirection: [0.8, -1, -0.3],
  } as const;
  return { leftArm: { ...arm, target: [x + halfWidth, y, z] }, rightArm: { ...arm, target: [x - halfWidth, y, z] } };
}
