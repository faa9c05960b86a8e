import { createRep, derivePose, type PoseChanges, STANDING, type Timeline } from '../../../authoring';

const bottom = derivePose(STANDING, {
  legs: { target: [0.16, 0, 0.075] },
  arms: { flexion: 13, abduction: 5, rotation: -35, elbow: 12, supination: -55, hand: 'grip' },
});

/** `gripChanges` adapts the overhand grip to the load. */
export function createFrontRaiseTimeline(gripChanges: PoseChanges): Timeline {
  const start = derivePose(bottom, gripChanges);
  return createRep(start, derivePose(start, { arms: { flexion: 86 } }), {
    firstPhase: 'concentric',
    concentricSeconds: 1.1,
  });
}
