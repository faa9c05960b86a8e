import {
  BENCH_HEIGHT,
  bendElbows,
  createFlatBench,
  createPose,
  derivePose,
  limitTravel,
  type MotionDefinition,
  type Pose,
  type PoseChanges,
  reachRange,
  restOnSphere,
} from '../../../authoring';
import { RIBS_DOWN_RULE } from './bridge';

const BENCH_Z = -0.52;
/** The axis of the pad's rounded front edge, on which the upper back pivots. */
const BENCH_EDGE = { center: [0, BENCH_HEIGHT - 0.022, BENCH_Z + 0.118], radius: 0.022 } as const;

export const HIP_THRUST_BENCH = createFlatBench({ z: BENCH_Z, yaw: 90 });

export const HIP_THRUST_TOP = createPose({
  pelvis: { y: 0.53, z: 0, pitch: -92 },
  spine: { flexion: 6 },
  neck: { flexion: 28 },
  legs: { target: [0.16, 0, 0.56], toeOut: 8 },
  goals: { 'pelvis.y': restOnSphere('chest', BENCH_EDGE.center, BENCH_EDGE.radius) },
});

export const ARMS_ALONG_BENCH: PoseChanges = {
  arms: { target: [0.74, BENCH_HEIGHT + 0.015, BENCH_Z + 0.06], palm: 'down', elbowDirection: [0, 0.6, -0.8] },
  goals: { 'arms.x': bendElbows(25) },
};

/** Lowers the hips of `top` almost to the floor. */
export function lowerHips(top: Pose): Pose {
  return derivePose(top, {
    pelvis: { y: 0.18, z: -0.025, pitch: -46 },
    spine: { flexion: 2 },
    neck: { flexion: 20 },
    goals: { 'pelvis.y': top.goals['pelvis.y'] },
  });
}

export const HIP_THRUST = {
  primaryMuscles: ['glutes'],
  secondaryMuscles: ['hamstrings', 'quads'],
  contacts: ['foot', 'chest'],
  rules: [RIBS_DOWN_RULE, reachRange('trunkLean', [80, 95]), limitTravel('hipFlexion', [60, 110], 'left')],
} satisfies Partial<MotionDefinition>;
