import { createHold, defineMotion, derivePose, getLandmark, keepWithin, reachRange, STANDING } from '../../authoring';

const reaching = derivePose(STANDING, {
  leftArm: { flexion: 80, abduction: -25, rotation: -20, elbow: 6, retraction: -10 },
  rightArm: { flexion: 22, abduction: 2, rotation: -10, elbow: 70, supination: 40 },
});

const hooked = derivePose(reaching, {
  leftArm: { flexion: 82, abduction: -52, retraction: -18 },
  rightArm: { flexion: 48, abduction: -14, rotation: -18, elbow: 95, supination: 60, hand: 'fist' },
});

const held = derivePose(hooked, {
  leftArm: { abduction: -62, retraction: -24 },
  rightArm: { flexion: 44, elbow: 122 },
});

export default defineMotion({
  timeline: createHold(STANDING, held, { via: [reaching, hooked], transitionSeconds: 1.5, holdSeconds: 2.8 }),
  primaryMuscles: ['leftRearDelts', 'leftSideDelts'],
  secondaryMuscles: ['leftRotatorCuff', 'leftMidBack'],
  cameras: [
    { azimuth: 12, elevation: 10 },
    { azimuth: 105, elevation: 20 },
  ],
  contacts: ['foot'],
  rules: [
    keepWithin('elbowFlexion', [0, 15], 'left'),
    keepWithin('spineTwist', [-5, 5]),
    reachRange(
      { name: 'elbowPastMidline', unit: 'm', evaluate: (skeleton) => -getLandmark(skeleton, 'leftElbow').x },
      [0.04, 0.2],
    ),
  ],
  thumbnail: { cameraIndex: 0 },
});
