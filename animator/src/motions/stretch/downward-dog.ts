import {
  bendKnees,
  createHold,
  createMat,
  defineMotion,
  derivePose,
  keepWithin,
  placeLandmark,
  QUADRUPED,
  reachRange,
  straightenElbows,
} from '../../authoring';

const kneeling = derivePose(QUADRUPED, {
  arms: { target: [0.21, 0, 0.66], elbowDirection: [1, -0.6, 0.4] },
  legs: { target: [0.11, 0, -0.45], heelRaise: 80 },
  pelvis: { z: 0.04 },
});

const inverted = derivePose(kneeling, {
  pelvis: { y: 0.85, z: -0.08, pitch: 134 },
  spine: { flexion: 3 },
  legs: { heelRaise: 10 },
  goals: {
    'pelvis.y': bendKnees(8),
    'pelvis.z': placeLandmark('shoulder', 'z', 0.27),
    'pelvis.pitch': straightenElbows(),
  },
});

export default defineMotion({
  timeline: createHold(kneeling, inverted, { transitionSeconds: 1.5, holdSeconds: 2.8 }),
  gear: [createMat()],
  primaryMuscles: ['calves'],
  secondaryMuscles: ['hamstrings', 'rearDelts', 'lats'],
  cameras: [
    { azimuth: 90, elevation: 6 },
    { azimuth: -130, elevation: 16 },
  ],
  contacts: ['hand', 'foot'],
  rules: [
    keepWithin('spineFlexion', [-8, 10]),
    keepWithin('elbowFlexion', [0, 15]),
    reachRange('armElevation', [155, 180]),
    reachRange('kneeFlexion', [0, 15]),
  ],
  thumbnail: { cameraIndex: 0 },
});
