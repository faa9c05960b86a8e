import { createHold, defineMotion, derivePose, HANDS_ON_HIPS, keepWithin, reachRange, STANDING } from '../../authoring';

const upright = derivePose(STANDING, {
  leftArm: HANDS_ON_HIPS,
  rightArm: { abduction: 168, rotation: 80, elbow: 8, hand: 'flat' },
});

const bentLeft = derivePose(upright, {
  pelvis: { x: -0.05, roll: 4 },
  spine: { sideBend: 32 },
  neck: { sideBend: 6 },
  rightArm: { abduction: 174, elbow: 24 },
});

export default defineMotion({
  timeline: createHold(upright, bentLeft, { transitionSeconds: 1.4, holdSeconds: 2.8 }),
  primaryMuscles: ['rightObliques'],
  secondaryMuscles: ['rightLats', 'rightSerratus', 'rightRearDelts'],
  cameras: [
    { azimuth: -14, elevation: 5 },
    { azimuth: -150, elevation: 6 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('spineFlexion', [-5, 5]), reachRange('spineSideBend', [25, 40])],
  thumbnail: { cameraIndex: 0 },
});
