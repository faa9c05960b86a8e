import { type ArmChanges, createRep, derivePose, STANDING } from '../../../authoring';

const bottom = derivePose(STANDING, {
  arms: { axes: 'world', flexion: 3, abduction: 13, rotation: -8, elbow: 14, hand: 'grip' },
});

/** Its axes differ from those of a hanging arm, so the two blend along the shortest arc, ahead of the trunk. */
export const LATERAL_RAISE_TOP_ARM = {
  axes: 'chest',
  flexion: 84,
  abduction: 77,
  rotation: -80,
  elbow: 16,
} satisfies ArmChanges;

export const LATERAL_RAISE_TIMELINE = createRep(bottom, derivePose(bottom, { arms: LATERAL_RAISE_TOP_ARM }), {
  firstPhase: 'concentric',
  concentricSeconds: 1.2,
});
