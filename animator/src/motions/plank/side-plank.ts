import {
  createHold,
  createMat,
  createPose,
  defineMotion,
  derivePose,
  HANDS_ON_HIPS,
  placeLandmark,
  restPart,
} from '../../authoring';

const lifted = createPose({
  pelvis: { y: 0.3, roll: -74 },
  leftArm: HANDS_ON_HIPS,
  rightArm: { axes: 'world', abduction: 0, elbow: 90, hand: 'fist' },
  legs: { abduction: -2.5, knee: 2 },
  goals: {
    'pelvis.y': restPart('rightFoot'),
    'pelvis.x': placeLandmark('rightAnkle', 'x', 0.8),
    'pelvis.roll': restPart('rightElbow'),
    'rightArm.abduction': placeLandmark('rightElbow', 'x', -0.53),
    'rightArm.elbow': restPart('rightHand'),
  },
});

const hipDown = derivePose(lifted, {
  spine: { sideBend: 20 },
  leftLeg: { abduction: 6 },
  rightLeg: { abduction: -11 },
  goals: { 'spine.sideBend': restPart('pelvis') },
});

export default defineMotion({
  timeline: createHold(hipDown, lifted),
  gear: [createMat()],
  primaryMuscles: ['obliques'],
  secondaryMuscles: ['abs', 'rightAbductors', 'rightSideDelts'],
  cameras: [
    { azimuth: 4, elevation: 8 },
    { azimuth: -32, elevation: 16 },
  ],
  contacts: ['rightFoot', 'rightElbow'],
});
