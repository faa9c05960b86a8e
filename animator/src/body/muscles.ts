import type { BoneName } from './bones';
import { indexBySide, type Sided } from './sides';

/** A band of skin that stands for a muscle in the visibility check. */
interface MuscleBand {
  bone: BoneName;
  /** Position on the bone's Y axis. */
  height: number;
  radius: number;
  /** Degrees around the bone: 0 in front, 90 outside. */
  angles: number[];
}

const MUSCLE_BANDS = {
  neck: { bone: 'neck', height: 0.02, radius: 0.07, angles: [20, 70] },
  traps: { bone: 'chest', height: 0.27, radius: 0.1, angles: [70, 120, 170] },
  midBack: { bone: 'chest', height: 0.14, radius: 0.095, angles: [150, 175] },
  rotatorCuff: { bone: 'chest', height: 0.17, radius: 0.14, angles: [135, 160] },
  lats: { bone: 'chest', height: 0.02, radius: 0.14, angles: [110, 150] },
  lowerBack: { bone: 'lumbar', height: 0.03, radius: 0.075, angles: [150, 175] },
  chest: { bone: 'chest', height: 0.14, radius: 0.16, angles: [10, 40] },
  serratus: { bone: 'chest', height: 0.04, radius: 0.165, angles: [55, 85] },
  abs: { bone: 'lumbar', height: 0.07, radius: 0.125, angles: [5, 25] },
  obliques: { bone: 'lumbar', height: 0.05, radius: 0.14, angles: [45, 90] },
  frontDelts: { bone: 'deltoid', height: -0.03, radius: 0.06, angles: [0, 45] },
  sideDelts: { bone: 'deltoid', height: -0.03, radius: 0.06, angles: [60, 120] },
  rearDelts: { bone: 'deltoid', height: -0.03, radius: 0.06, angles: [135, 180] },
  biceps: { bone: 'upperArm', height: -0.19, radius: 0.055, angles: [-35, 30] },
  brachialis: { bone: 'upperArm', height: -0.21, radius: 0.05, angles: [-75, 65] },
  triceps: { bone: 'upperArm', height: -0.17, radius: 0.055, angles: [110, 180, 245] },
  forearms: { bone: 'forearm', height: -0.09, radius: 0.045, angles: [0, 90, 180, 270] },
  glutes: { bone: 'pelvis', height: -0.01, radius: 0.16, angles: [115, 160] },
  abductors: { bone: 'pelvis', height: 0, radius: 0.175, angles: [65, 115] },
  hipFlexors: { bone: 'thigh', height: -0.06, radius: 0.09, angles: [0, 40] },
  adductors: { bone: 'thigh', height: -0.22, radius: 0.08, angles: [-55, -115] },
  quads: { bone: 'thigh', height: -0.27, radius: 0.08, angles: [-35, 15, 75] },
  hamstrings: { bone: 'thigh', height: -0.27, radius: 0.08, angles: [125, 180, 225] },
  calves: { bone: 'shin', height: -0.14, radius: 0.065, angles: [115, 180, 250] },
  tibialis: { bone: 'shin', height: -0.17, radius: 0.05, angles: [10, 45] },
} satisfies Record<string, MuscleBand>;

export type MuscleName = keyof typeof MUSCLE_BANDS;

/** `lats` highlights both sides, `leftLats` one. */
export type MuscleSelection = MuscleName | Sided<MuscleName>;

export const MUSCLES = indexBySide(MUSCLE_BANDS, (band: MuscleBand, side, name) => [{ name, side, ...band }]);
