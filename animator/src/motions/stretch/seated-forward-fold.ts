import {
  createHold,
  createMat,
  defineMotion,
  derivePose,
  keepWithin,
  reachRange,
  SEATED_ON_FLOOR,
} from '../../authoring';

const upright = derivePose(SEATED_ON_FLOOR, {
  pelvis: { pitch: -3 },
  spine: { flexion: 3 },
  legs: { abduction: -1, ankle: 2 },
  arms: { elbowDirection: [1, -0.6, -0.3] },
});

const folded = derivePose(upright, {
  pelvis: { pitch: 34 },
  spine: { flexion: 24 },
  neck: { flexion: 2 },
  arms: { anchor: 'leftAnkle', target: [0.04, 0.04, -0.05], palm: [-1, -0.6, 0], wrist: 0, retraction: -6 },
});

export default defineMotion({
  timeline: createHold(upright, folded, { transitionSeconds: 1.5, holdSeconds: 2.8 }),
  gear: [createMat()],
  primaryMuscles: ['hamstrings'],
  secondaryMuscles: ['lowerBack', 'calves'],
  cameras: [
    { azimuth: 90, elevation: 3 },
    { azimuth: -58, elevation: 14 },
  ],
  contacts: ['pelvis', 'foot'],
  rules: [
    reachRange('hipFlexion', [112, 135]),
    keepWithin('kneeFlexion', [0, 12]),
    keepWithin('spineFlexion', [0, 28]),
  ],
});
