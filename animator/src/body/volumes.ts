import type { Triple } from '../math/vector';
import { getBoneIndex, mirrorToSide, type BoneName } from './bones';
import { indexBySide, type Side, type Sided } from './sides';

export type PartName =
  | 'pelvis'
  | 'abdomen'
  | 'chest'
  | 'head'
  | 'shoulder'
  | 'upperArm'
  | 'elbow'
  | 'forearm'
  | 'hand'
  | 'thigh'
  | 'knee'
  | 'shin'
  | 'foot';

/** A part without a side, such as `foot`, means both. `chest` includes the upper back and `pelvis` the glutes. */
export type BodyPart = PartName | Sided<PartName>;

/** The body as spheres, a few millimetres inside the mesh because flesh yields to a support. */
export interface BodySphere {
  part: PartName;
  side: Side;
  boneIndex: number;
  offset: Triple;
  radius: number;
}

type SphereRow = [bone: BoneName, x: number, y: number, z: number, radius: number];

const MAN_ROWS: Record<PartName, SphereRow[]> = {
  pelvis: [['pelvis', 0.062, 0, -0.016, 0.1]],
  abdomen: [
    ['lumbar', 0.048, 0, 0.028, 0.088],
    ['lumbar', 0.046, 0.08, 0.032, 0.09],
  ],
  chest: [
    ['chest', 0.048, 0.03, 0.035, 0.105],
    ['chest', 0.044, 0.11, 0.032, 0.116],
    ['chest', 0.052, 0.18, 0.02, 0.104],
  ],
  head: [
    ['head', 0, 0.11, -0.012, 0.075],
    ['head', 0, 0.11, 0.026, 0.074],
    ['head', 0, 0.045, 0.05, 0.05],
  ],
  shoulder: [['upperArm', 0, -0.015, 0, 0.054]],
  upperArm: [
    ['upperArm', 0, -0.09, 0, 0.048],
    ['upperArm', 0, -0.16, 0, 0.047],
    ['upperArm', 0, -0.23, 0, 0.042],
  ],
  elbow: [['forearm', 0, 0, 0, 0.039]],
  forearm: [
    ['forearm', 0, -0.06, 0, 0.037],
    ['forearm', 0, -0.11, 0, 0.033],
    ['forearm', 0, -0.16, 0, 0.028],
    ['forearm', 0, -0.21, 0, 0.022],
  ],
  hand: [
    ['hand', -0.002, -0.025, 0, 0.018],
    ['hand', -0.002, -0.085, 0.022, 0.018],
    ['hand', -0.002, -0.085, -0.022, 0.018],
  ],
  thigh: [
    ['thigh', 0, -0.11, 0, 0.08],
    ['thigh', 0, -0.17, 0.003, 0.08],
    ['thigh', 0, -0.23, 0.005, 0.077],
    ['thigh', 0, -0.29, 0.004, 0.068],
    ['thigh', 0, -0.35, 0.002, 0.058],
  ],
  knee: [['shin', 0, 0, 0, 0.051]],
  shin: [
    ['shin', 0, -0.06, -0.004, 0.046],
    ['shin', 0, -0.12, -0.012, 0.052],
    ['shin', 0, -0.18, -0.012, 0.049],
    ['shin', 0, -0.24, -0.008, 0.041],
    ['shin', 0, -0.29, -0.005, 0.034],
    ['shin', 0, -0.33, -0.003, 0.03],
    ['shin', 0, -0.37, 0, 0.029],
  ],
  foot: [
    ['foot', 0, 0, 0, 0.034],
    ['foot', 0, -0.0614, -0.036, 0.03],
    ['foot', 0, -0.046, 0.05, 0.04],
    ['foot', 0.026, -0.0694, 0.125, 0.022],
    ['foot', -0.026, -0.0694, 0.125, 0.022],
    ['toes', 0, 0, 0.062, 0.022],
  ],
};

function scaleRadii(rows: SphereRow[], scale: number): SphereRow[] {
  return rows.map(([bone, x, y, z, radius]) => [bone, x, y, z, radius * scale]);
}

const WOMAN_ROWS: Record<PartName, SphereRow[]> = {
  ...MAN_ROWS,
  pelvis: [['pelvis', 0.068, 0, -0.019, 0.1]],
  abdomen: [
    ['lumbar', 0.05, 0, 0.024, 0.078],
    ['lumbar', 0.04, 0.08, 0.03, 0.073],
  ],
  chest: [
    ['chest', 0.04, 0.03, 0.036, 0.089],
    ['chest', 0.03, 0.105, 0.042, 0.109],
    ['chest', 0.048, 0.185, 0.02, 0.087],
  ],
  head: [
    ['head', 0, 0.098, -0.014, 0.074],
    ['head', 0, 0.098, 0.026, 0.072],
    ['head', 0, 0.04, 0.05, 0.047],
  ],
  shoulder: scaleRadii(MAN_ROWS.shoulder, 0.85),
  upperArm: scaleRadii(MAN_ROWS.upperArm, 0.82),
  elbow: scaleRadii(MAN_ROWS.elbow, 0.85),
  forearm: scaleRadii(MAN_ROWS.forearm, 0.85),
  thigh: scaleRadii(MAN_ROWS.thigh, 0.96),
  knee: scaleRadii(MAN_ROWS.knee, 0.92),
  shin: scaleRadii(MAN_ROWS.shin, 0.92),
};

function createSpheres(rows: SphereRow[], side: Side, part: PartName): BodySphere[] {
  return rows.map(([bone, x, y, z, radius]) => ({
    part,
    side,
    boneIndex: getBoneIndex(bone, side),
    offset: mirrorToSide([x, y, z], side),
    radius,
  }));
}

export const PART_NAMES = Object.keys(MAN_ROWS) as PartName[];
export const BODY_SPHERES = {
  woman: indexBySide(WOMAN_ROWS, createSpheres),
  man: indexBySide(MAN_ROWS, createSpheres),
};
