import type { Triple } from '../math/vector';
import { getBoneIndex, mirrorToSide, type BoneName } from './bones';
import { indexBySide, type Side } from './sides';

/** In the space of the left bone; the woman's offset is given where it differs. */
type LandmarkRow = [bone: BoneName, offset: Triple, womanOffset?: Triple];

export const GRIP_OFFSET: Triple = [-0.03, -0.088, 0];
export const PALM_OFFSET: Triple = [-0.02, -0.055, 0];
export const HEEL_OFFSET: Triple = [0, -0.0614, -0.036];
export const TOE_TIP_OFFSET: Triple = [0, 0, 0.062];

// prettier-ignore
const CENTRAL_ROWS = {
  pelvis: ['pelvis', [0, 0, 0]],
  neck: ['neck', [0, 0, 0]],
  head: ['head', [0, 0.1, 0.005], [0, 0.09, 0.005]],
  // On the skin.
  lap: ['pelvis', [0, 0, 0.092], [0, 0, 0.087]],
  navel: ['lumbar', [0, 0.02, 0.122], [0, 0.02, 0.106]],
  sternum: ['chest', [0, 0.1, 0.152], [0, 0.1, 0.155]],
  lowerBack: ['lumbar', [0, 0, -0.064], [0, 0, -0.058]],
  chin: ['head', [0, -0.012, 0.092]],
  forehead: ['head', [0, 0.135, 0.1], [0, 0.123, 0.098]],
  backOfHead: ['head', [0, 0.09, -0.088], [0, 0.08, -0.093]],
  // Where the axis of a barbell lies in a back squat and in a front squat.
  backRack: ['chest', [0, 0.268, -0.078], [0, 0.264, -0.062]],
  frontRack: ['chest', [0, 0.262, 0.115], [0, 0.258, 0.095]],
} satisfies Record<string, LandmarkRow>;

// prettier-ignore
const PAIRED_ROWS = {
  // Joint centres.
  shoulder: ['upperArm', [0, 0, 0]],
  elbow: ['forearm', [0, 0, 0]],
  wrist: ['hand', [0, 0, 0]],
  hip: ['thigh', [0, 0, 0]],
  knee: ['shin', [0, 0, 0]],
  ankle: ['foot', [0, 0, 0]],
  heel: ['foot', HEEL_OFFSET],
  toes: ['toes', TOE_TIP_OFFSET],
  // The axis of a held handle.
  grip: ['hand', GRIP_OFFSET],
  // On the skin.
  palm: ['hand', PALM_OFFSET],
  fingertips: ['hand', [-0.012, -0.195, 0]],
  waist: ['pelvis', [0.152, 0.09, 0.01], [0.15, 0.095, 0.005]],
  thigh: ['thigh', [0, -0.27, 0.085], [0, -0.27, 0.078]],
  shin: ['shin', [0, -0.1, 0.045]],
  midFoot: ['foot', [0, -0.0914, 0.05]],
} satisfies Record<string, LandmarkRow>;

interface LandmarkPoint {
  boneIndex: number;
  offsets: { woman: Triple; man: Triple };
}

function createPoints([bone, offset, womanOffset = offset]: LandmarkRow, side: Side): LandmarkPoint[] {
  return [
    {
      boneIndex: getBoneIndex(bone, side),
      offsets: { woman: mirrorToSide(womanOffset, side), man: mirrorToSide(offset, side) },
    },
  ];
}

const centralEntries = Object.entries(CENTRAL_ROWS).map(([name, row]) => [name, createPoints(row, 'left')]);

export const LANDMARK_POINTS = {
  ...(Object.fromEntries(centralEntries) as Record<keyof typeof CENTRAL_ROWS, LandmarkPoint[]>),
  ...indexBySide<keyof typeof PAIRED_ROWS, LandmarkRow, LandmarkPoint>(PAIRED_ROWS, createPoints),
};

/** A paired landmark without a side, such as `shoulder`, is the midpoint of the two. */
export type Landmark = keyof typeof LANDMARK_POINTS | 'centerOfMass' | 'origin';
