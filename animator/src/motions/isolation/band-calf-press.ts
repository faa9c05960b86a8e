import {
  createBand,
  createMat,
  createRep,
  defineMotion,
  derivePose,
  getBone,
  keepWithin,
  limitTravel,
  SEATED_ON_FLOOR,
  transformPoint,
  type Point,
  type Skeleton,
  type Triple,
} from '../../authoring';

const toesBack = derivePose(SEATED_ON_FLOOR, {
  arms: {
    anchor: 'navel',
    target: [0.17, 0.03, 0.1],
    hand: 'grip',
    supination: 0,
    wrist: 0,
    elbowDirection: [0.4, -0.4, -1],
  },
  rightArm: { target: [-0.02, 0.03, 0.1], elbowDirection: [1, -0.4, -0.5] },
  leftLeg: { abduction: 3, ankle: 16 },
  rightLeg: { target: [-0.22, 0, 0.82], toeOut: 14 },
});

const pointed = derivePose(toesBack, { leftLeg: { ankle: -48 } });

/** From the outside of the foot, in its space: under the ball, once around the foot, and under the ball again. */
const WRAP_OFFSETS: Triple[] = [
  [0.052, -0.06, 0.13],
  [0.042, -0.096, 0.132],
  [-0.042, -0.096, 0.128],
  [-0.05, -0.05, 0.12],
  [0, -0.022, 0.112],
  [0.05, -0.05, 0.11],
  [0.042, -0.096, 0.11],
  [-0.042, -0.096, 0.108],
  [-0.054, -0.06, 0.105],
];

const wrapPoints = WRAP_OFFSETS.map(
  (offset) =>
    (skeleton: Skeleton): Point =>
      transformPoint(offset, getBone(skeleton, 'foot', 'left')),
);

export default defineMotion({
  timeline: createRep(toesBack, pointed, { firstPhase: 'concentric' }),
  gear: [createMat(), createBand(['leftGrip', ...wrapPoints, 'rightGrip'])],
  primaryMuscles: ['leftCalves'],
  cameras: [
    { azimuth: 92, elevation: 6 },
    { azimuth: 48, elevation: 12 },
  ],
  contacts: ['pelvis', 'foot'],
  // The heel rolls on the mat as the foot points.
  slidingParts: ['leftFoot'],
  rules: [limitTravel('ankleFlexion', [55, 80], 'left'), keepWithin('kneeFlexion', [0, 10], 'left')],
});
