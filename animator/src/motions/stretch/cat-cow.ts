import {
  createMat,
  createSequence,
  defineMotion,
  derivePose,
  type Goals,
  keepWithin,
  QUADRUPED,
  reachRange,
  straightenElbows,
} from '../../authoring';

const supportGoals: Goals = { 'pelvis.pitch': straightenElbows() };

const cow = derivePose(QUADRUPED, {
  pelvis: { pitch: 98 },
  spine: { flexion: -40 },
  neck: { flexion: -22 },
  arms: { retraction: 4 },
  goals: supportGoals,
});

const cat = derivePose(QUADRUPED, {
  pelvis: { pitch: 48 },
  spine: { flexion: 56 },
  neck: { flexion: 32 },
  arms: { retraction: -14 },
  goals: supportGoals,
});

export default defineMotion({
  timeline: createSequence(cow, [
    { to: cat, seconds: 2, pauseSeconds: 0.6, breath: 'exhale' },
    { to: cow, seconds: 2, pauseSeconds: 0.6, breath: 'inhale' },
  ]),
  gear: [createMat()],
  primaryMuscles: ['lowerBack', 'midBack'],
  secondaryMuscles: ['abs'],
  cameras: [
    { azimuth: 88, elevation: 8 },
    { azimuth: -62, elevation: 32 },
  ],
  contacts: ['hand', 'knee', 'foot'],
  rules: [
    reachRange('spineFlexion', [-45, -30]),
    reachRange('spineFlexion', [45, 65]),
    keepWithin('elbowFlexion', [0, 15]),
  ],
});
