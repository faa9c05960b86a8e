import { bendKnees, createSeated, derivePose, STANDING, SUPINE_ON_BENCH, type Pose } from '../../../authoring';

/** Pinching the shoulder blades together arches the upper back slightly. */
export const ON_FLAT_BENCH = derivePose(SUPINE_ON_BENCH, { spine: { flexion: -8 } });

/** The backrest is about 30° above horizontal. */
export const ON_INCLINE_BENCH = derivePose(createSeated({ recline: 57 }), { neck: { flexion: -4 } });

/** The left foot is ahead, and the trunk leans by `pitch` against cables that pull from behind. */
export function createStaggeredStance(pitch: number): Pose {
  return derivePose(STANDING, {
    pelvis: { y: 0.9, z: -0.02, pitch },
    neck: { flexion: -pitch / 3 },
    leftLeg: { target: [0.14, 0, 0.32], toeOut: 5 },
    rightLeg: { target: [-0.14, 0, -0.28], toeOut: 5, heelRaise: 15 },
    goals: { 'pelvis.y': bendKnees(12) },
  });
}
