import {
  bendKnees,
  createBand,
  createMat,
  createRep,
  defineMotion,
  derivePose,
  getBone,
  keepWithin,
  type Point,
  SEATED_ON_FLOOR,
  type Skeleton,
  straightenElbows,
  transformPoint,
} from '../../authoring';
import { type Side, SIDE_SIGNS } from '../../body/sides';
import { ELBOW_PASSES_BACK } from './shared/row-arms';

const extended = derivePose(SEATED_ON_FLOOR, {
  pelvis: { pitch: 0 },
  spine: { flexion: 3 },
  arms: {
    anchor: 'shoulder',
    target: [0.17, -0.24, 0.58],
    palm: 'inward',
    wrist: 0,
    hand: 'grip',
    elbowDirection: [0.2, -0.8, -0.7],
    retraction: -10,
  },
  legs: { target: [0.09, 0, 1], heelRaise: -72 },
  goals: { 'arms.reach': straightenElbows(), 'legs.z': bendKnees(26) },
});

const pulled = derivePose(extended, { spine: { flexion: -3 }, arms: { target: [0.19, -0.26, 0.14], retraction: 16 } });

/** The outer edge of the arch, where the band turns around the foot. */
function getArchEdge(skeleton: Skeleton, side: Side): Point {
  return transformPoint([SIDE_SIGNS[side] * 0.052, -0.097, 0.06], getBone(skeleton, 'foot', side));
}

export default defineMotion({
  timeline: createRep(extended, pulled, { firstPhase: 'concentric' }),
  gear: [
    createMat(),
    createBand([
      'leftGrip',
      (skeleton) => getArchEdge(skeleton, 'left'),
      (skeleton) => getArchEdge(skeleton, 'right'),
      'rightGrip',
    ]),
  ],
  primaryMuscles: ['lats', 'midBack'],
  secondaryMuscles: ['biceps', 'rearDelts'],
  cameras: [
    { azimuth: 62, elevation: 14 },
    { azimuth: -130, elevation: 18 },
  ],
  contacts: ['foot', 'pelvis'],
  rules: [keepWithin('trunkLean', [0, 10]), ELBOW_PASSES_BACK],
});
