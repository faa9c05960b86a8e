import { createHold, defineMotion, derivePose, keepWithin, reachRange, STANDING } from '../../authoring';

const reaching = derivePose(STANDING, {
  neck: { sideBend: 16 },
  leftArm: { flexion: 70, abduction: 40, elbow: 85 },
});

const aboveHead = derivePose(reaching, {
  neck: { sideBend: 26 },
  leftArm: { anchor: 'head', axes: 'head', target: [0.08, 0.16, 0.02], palm: 'down', elbowDirection: [1, 0, 0.4] },
});

const held = derivePose(aboveHead, {
  neck: { sideBend: 34 },
  leftArm: { target: [0, 0.1, 0], wrist: 35 },
  rightArm: { abduction: 16, elbow: 3, shrug: -8, hand: 'flat' },
});

export default defineMotion({
  timeline: createHold(STANDING, held, { via: [reaching, aboveHead], transitionSeconds: 1.7, holdSeconds: 2.6 }),
  primaryMuscles: ['rightNeck', 'rightTraps'],
  cameras: [
    { azimuth: -14, elevation: 8 },
    { azimuth: -160, elevation: 12 },
  ],
  contacts: ['foot'],
  rules: [reachRange('neckSideBend', [28, 38]), keepWithin('neckTwist', [-5, 5]), keepWithin('spineSideBend', [-3, 3])],
  thumbnail: { cameraIndex: 0 },
});
