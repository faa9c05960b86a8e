import {
  alignLandmark,
  createMat,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  limitTravel,
  restPart,
  SIDE_LYING,
} from '../../authoring';

const closed = derivePose(SIDE_LYING, {
  legs: { flexion: 46, knee: 94 },
  goals: {
    'rightLeg.abduction': restPart('rightKnee'),
    'rightLeg.rotation': restPart('rightFoot'),
    'leftLeg.abduction': alignLandmark('leftKnee', 'y', 'rightKnee', 0.11),
    'leftLeg.knee': alignLandmark('leftHeel', 'x', 'rightHeel'),
    'leftLeg.rotation': alignLandmark('leftHeel', 'y', 'rightHeel', 0.08),
    'leftLeg.flexion': alignLandmark('leftHeel', 'z', 'rightHeel'),
  },
});

const open = derivePose(closed, {
  leftLeg: { abduction: 31 },
  goals: { 'leftLeg.rotation': alignLandmark('leftHeel', 'y', 'rightHeel', 0.05) },
});

export default defineMotion({
  timeline: createRep(closed, open, { firstPhase: 'concentric' }),
  gear: [createMat()],
  primaryMuscles: ['leftAbductors', 'leftGlutes'],
  cameras: [
    { azimuth: 48, elevation: 20 },
    { azimuth: 150, elevation: 22 },
  ],
  contacts: ['pelvis', 'rightShoulder', 'rightKnee', 'rightFoot'],
  rules: [limitTravel('hipAbduction', [28, 50], 'left'), keepWithin('kneeFlexion', [75, 110])],
  thumbnail: { cameraIndex: 1 },
});
