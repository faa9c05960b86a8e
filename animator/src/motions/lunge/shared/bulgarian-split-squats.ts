import {
  BENCH_HEIGHT,
  bendKnees,
  createFlatBench,
  derivePose,
  keepWithin,
  reachRange,
  STANDING,
  type ArmChanges,
  type MotionDefinition,
  type Timeline,
} from '../../../authoring';
import { createSquatRep } from '../../squat/shared/squats';
import { LEFT_LEG_DEFAULTS } from './lunges';

/** How far the shoe's instep lies outside the foot's collision spheres. */
const SHOE_UPPER_THICKNESS = 0.017;

export const REAR_FOOT_BENCH = createFlatBench({ z: -0.98, yaw: 90 });

export const BULGARIAN_SPLIT_SQUAT_DEFAULTS = {
  ...LEFT_LEG_DEFAULTS,
  cameras: [
    { azimuth: 40, elevation: 10 },
    { azimuth: 86, elevation: 10 },
  ],
  rules: [reachRange('hipAboveKnee', [-0.05, 0.05], 'left'), keepWithin('trunkLean', [0, 25])],
} satisfies Partial<MotionDefinition>;

/** The right instep rests on `REAR_FOOT_BENCH`, and the trunk leans forward by `bottomPitch` at the bottom. */
export function createBulgarianSplitSquat(arms: ArmChanges, bottomPitch: number): Timeline {
  const top = derivePose(STANDING, {
    pelvis: { x: 0.02, z: -0.23, pitch: 10 },
    arms,
    rightLeg: { target: [-0.12, BENCH_HEIGHT + SHOE_UPPER_THICKNESS, -1.03], toeOut: 0, heelRaise: 143 },
    goals: { 'pelvis.y': bendKnees(12, 'left') },
  });
  const bottom = derivePose(top, {
    pelvis: { z: -0.37, pitch: bottomPitch },
    neck: { flexion: -bottomPitch / 2 },
    rightLeg: { heelRaise: 155 },
    goals: { 'pelvis.y': bendKnees(102, 'left') },
  });
  return createSquatRep(top, bottom);
}
