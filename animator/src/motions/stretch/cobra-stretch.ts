import {
  createHold,
  createMat,
  defineMotion,
  derivePose,
  keepWithin,
  PALMS_DOWN,
  PRONE,
  reachRange,
} from '../../authoring';

const lying = derivePose(PRONE, { arms: { ...PALMS_DOWN, target: [0.26, 0, 0.42], elbowDirection: [0.15, -1, -0.8] } });

const lifted = derivePose(lying, {
  pelvis: { pitch: 73 },
  spine: { flexion: -40 },
  neck: { flexion: -10 },
  arms: { retraction: 8, shrug: -4 },
});

export default defineMotion({
  timeline: createHold(lying, lifted, { transitionSeconds: 1.4, holdSeconds: 2.8 }),
  gear: [createMat()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques', 'lowerBack', 'chest'],
  cameras: [
    { azimuth: 85, elevation: 10 },
    { azimuth: -28, elevation: 8 },
  ],
  contacts: ['pelvis', 'hand', 'foot'],
  rules: [reachRange('spineFlexion', [-45, -30]), keepWithin('elbowFlexion', [30, 155])],
});
