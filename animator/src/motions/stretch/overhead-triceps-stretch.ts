import { createHold, defineMotion, derivePose, keepWithin, reachRange, STANDING } from '../../authoring';

const rising = derivePose(STANDING, {
  leftArm: { flexion: 110, abduction: 8, elbow: 70 },
  rightArm: { flexion: 60, abduction: 14, elbow: 60 },
});

const raised = derivePose(rising, {
  leftArm: { flexion: 165, abduction: 2, rotation: -15, elbow: 138, supination: 60 },
  rightArm: { flexion: 150, abduction: 10, rotation: -60, elbow: 70 },
});

const held = derivePose(raised, {
  leftArm: { flexion: 180, abduction: -10, rotation: -22, elbow: 148 },
  rightArm: {
    anchor: 'leftElbow',
    target: [0, 0.045, 0],
    palm: 'down',
    wrist: 20,
    elbowDirection: [1, 1, 0.2],
    shrug: 10,
  },
});

export default defineMotion({
  timeline: createHold(STANDING, held, { via: [rising, raised], transitionSeconds: 1.7, holdSeconds: 2.6 }),
  primaryMuscles: ['leftTriceps'],
  secondaryMuscles: ['leftRearDelts', 'leftLats'],
  cameras: [
    { azimuth: 32, elevation: 8 },
    { azimuth: 145, elevation: 10 },
  ],
  contacts: ['foot'],
  rules: [
    reachRange('armElevation', [165, 180], 'left'),
    reachRange('elbowFlexion', [140, 155], 'left'),
    keepWithin('neckFlexion', [-5, 8]),
  ],
});
