import {
  alignLandmark,
  createHold,
  createMat,
  defineMotion,
  derivePose,
  type Goals,
  keepWithin,
  reachRange,
  restPart,
  SUPINE,
  type Triple,
} from '../../authoring';

/** Keeps the left ankle on the right thigh, at an offset from the right knee. */
function crossAnkle([x, y, z]: Triple): Goals {
  return {
    'leftLeg.abduction': alignLandmark('leftAnkle', 'x', 'rightKnee', x),
    'leftLeg.knee': alignLandmark('leftAnkle', 'y', 'rightKnee', y),
    'leftLeg.flexion': alignLandmark('leftAnkle', 'z', 'rightKnee', z),
  };
}

const crossed = derivePose(SUPINE, {
  leftLeg: { axes: 'pelvis', flexion: 80, abduction: 26, rotation: 76, knee: 120, ankle: 8 },
  rightLeg: { axes: 'pelvis', flexion: 52, abduction: 0, knee: 108, ankle: -34 },
  goals: { ...crossAnkle([-0.02, 0, -0.115]), 'rightLeg.knee': restPart('rightFoot') },
});

// The hands pass over the abdomen, so that the left one enters the gap between the thighs.
const reaching = derivePose(crossed, {
  arms: {
    anchor: 'pelvis',
    target: [0.22, 0.22, -0.12],
    hand: 'relaxed',
    palm: 'inward',
    elbowDirection: [1, -0.2, -0.3],
    retraction: -6,
  },
  leftArm: { target: [0.19, 0.25, -0.17] },
});

const lifted = derivePose(reaching, {
  spine: { flexion: 5 },
  leftLeg: { flexion: 108, rotation: 80 },
  rightLeg: { flexion: 84, abduction: -3, knee: 100, ankle: -20 },
  arms: { target: [0.21, 0.24, -0.03], retraction: -12 },
  leftArm: { target: [0.04, 0.27, -0.1] },
  goals: crossAnkle([-0.02, -0.065, -0.095]),
});

const held = derivePose(lifted, {
  spine: { flexion: 14 },
  leftLeg: { flexion: 126, rotation: 84 },
  rightLeg: { flexion: 104, knee: 112 },
  leftArm: { target: [-0.005, 0.275, 0], elbowDirection: [1, 0, 0.15], wrist: 20, retraction: -16 },
  rightArm: { target: [-0.14, 0.24, 0.02], wrist: 25 },
  goals: crossAnkle([-0.02, -0.1, -0.06]),
});

export default defineMotion({
  timeline: createHold(crossed, held, { via: [reaching, lifted], transitionSeconds: 1.8, holdSeconds: 2.4 }),
  gear: [createMat()],
  primaryMuscles: ['leftGlutes', 'leftAbductors'],
  cameras: [
    { azimuth: 84, elevation: 14 },
    { azimuth: 155, elevation: 42 },
  ],
  contacts: ['pelvis', 'chest', 'head'],
  rules: [
    keepWithin('hipAbduction', [18, 45], 'left'),
    keepWithin('ankleFlexion', [0, 20], 'left'),
    reachRange('hipFlexion', [95, 120], 'right'),
  ],
  thumbnail: { cameraIndex: 0 },
});
