import {
  alternateSides,
  createHold,
  defineMotion,
  derivePose,
  HANDS_ON_HIPS,
  keepWithin,
  STANDING,
} from '../../authoring';

const upright = derivePose(STANDING, { legs: { target: [0.19, 0, 0.075] } });

const bentLeft = derivePose(upright, {
  pelvis: { x: -0.05, roll: 4 },
  spine: { sideBend: 32 },
  neck: { sideBend: 6 },
  leftArm: HANDS_ON_HIPS,
  rightArm: { abduction: 168, rotation: 80, elbow: 28, hand: 'flat' },
});

export default defineMotion({
  timeline: alternateSides(createHold(upright, bentLeft, { transitionSeconds: 1.4, holdSeconds: 2 })),
  primaryMuscles: ['obliques'],
  secondaryMuscles: ['lats'],
  cameras: [
    { azimuth: 8, elevation: 5 },
    { azimuth: 155, elevation: 6 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('spineFlexion', [-5, 5])],
});
