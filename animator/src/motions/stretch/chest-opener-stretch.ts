import { bendElbows, createHold, defineMotion, derivePose, keepWithin, reachRange, STANDING } from '../../authoring';

const clasped = derivePose(STANDING, {
  arms: { anchor: 'shoulder', target: [0.022, -0.47, -0.18], palm: 'inward', elbowDirection: [1, 0, -0.7] },
});

const opened = derivePose(clasped, {
  spine: { flexion: -10 },
  neck: { flexion: -4 },
  arms: { target: [0.022, -0.44, -0.4], retraction: 18 },
  goals: { 'arms.reach': bendElbows(10) },
});

export default defineMotion({
  timeline: createHold(clasped, opened),
  primaryMuscles: ['chest'],
  secondaryMuscles: ['frontDelts', 'biceps'],
  cameras: [
    { azimuth: 118, elevation: 8 },
    { azimuth: -58, elevation: 6 },
  ],
  contacts: ['foot'],
  rules: [
    reachRange('shoulderExtension', [35, 60]),
    reachRange('elbowFlexion', [0, 15]),
    keepWithin('trunkLean', [0, 10]),
  ],
});
