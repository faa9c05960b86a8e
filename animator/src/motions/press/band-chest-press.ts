import {
  createBand,
  defineMotion,
  getBone,
  keepWithin,
  STANDING,
  transformPoint,
  type Point,
  type Skeleton,
  type Triple,
} from '../../authoring';
import { CHEST_PRESS_MUSCLES } from './shared/chest-press';
import { SHOULDER_ABOVE_ELBOW } from './shared/measures';
import { createStandingPressRep } from './shared/standing-press';

/** Under the left armpit and onto the shoulder blade, in the space of the chest bone. */
const LEFT_WRAP_POINTS: Triple[] = [
  [0.168, 0.09, 0],
  [0.14, 0.11, -0.062],
  [0.07, 0.125, -0.096],
];
const RIGHT_WRAP_POINTS = LEFT_WRAP_POINTS.map(([x, y, z]): Triple => [-x, y, z]).reverse();
const RIB_CAGE_SCALES = { woman: 0.84, man: 1 };

function createWrapPoint([x, y, z]: Triple): (skeleton: Skeleton) => Point {
  return (skeleton) => {
    const scale = RIB_CAGE_SCALES[skeleton.body.name];
    return transformPoint([x * scale, y, z * scale], getBone(skeleton, 'chest'));
  };
}

export default defineMotion({
  timeline: createStandingPressRep(STANDING, [-1, 0.6, 0], 0.17),
  gear: [createBand(['leftGrip', ...[...LEFT_WRAP_POINTS, ...RIGHT_WRAP_POINTS].map(createWrapPoint), 'rightGrip'])],
  ...CHEST_PRESS_MUSCLES,
  cameras: [
    { azimuth: 122, elevation: 8 },
    { azimuth: -44, elevation: 18 },
  ],
  contacts: ['foot'],
  rules: [keepWithin(SHOULDER_ABOVE_ELBOW, [0.02, 0.3])],
  thumbnail: { cameraIndex: 1 },
});
