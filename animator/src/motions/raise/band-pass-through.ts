import {
  createBand,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  reachRange,
  STANDING,
} from '../../authoring';

const atThighs = derivePose(STANDING, {
  arms: { flexion: 16, abduction: 30, rotation: -25, elbow: 5, supination: -60, hand: 'grip' },
});

const overhead = derivePose(atThighs, { arms: { flexion: 170, abduction: 38 } });
const behindShoulders = derivePose(atThighs, {
  arms: { flexion: 245, abduction: 58, rotation: -65, supination: -20, retraction: 14 },
});
const behindBack = derivePose(atThighs, {
  arms: { flexion: 300, abduction: 54, rotation: -125, supination: 20, retraction: 14 },
});

export default defineMotion({
  timeline: createSequence(atThighs, [
    { to: behindBack, via: [overhead, behindShoulders], seconds: 2.2, pauseSeconds: 0.2, breath: 'inhale' },
    { to: atThighs, via: [behindShoulders, overhead], seconds: 2.2, pauseSeconds: 0.2, breath: 'exhale' },
  ]),
  gear: [createBand(['leftGrip', 'rightGrip'])],
  primaryMuscles: ['frontDelts', 'sideDelts', 'rotatorCuff'],
  secondaryMuscles: ['chest', 'traps', 'midBack'],
  cameras: [
    { azimuth: 28, elevation: 8 },
    { azimuth: 125, elevation: 10 },
  ],
  contacts: ['foot'],
  rules: [
    keepWithin('elbowFlexion', [0, 10]),
    reachRange('armElevation', [135, 180]),
    reachRange('shoulderExtension', [25, 50]),
  ],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
