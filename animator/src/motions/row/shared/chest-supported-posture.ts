import { bendKnees, createPose } from '../../../authoring';

/** Face down on `createChestSupportBench()`, with the legs astride its seat and the toes on the floor. */
export const CHEST_SUPPORTED_POSTURE = createPose({
  pelvis: { y: 0.73, pitch: 53 },
  neck: { flexion: -4 },
  legs: { target: [0.28, 0, -0.58], toeOut: 6, heelRaise: 48 },
  goals: { 'legs.z': bendKnees(22) },
});
