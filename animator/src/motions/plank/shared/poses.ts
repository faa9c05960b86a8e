import {
  createPose,
  derivePose,
  HANDS_ON_HIPS,
  HIGH_PLANK,
  placeLandmark,
  type Pose,
  restPart,
} from '../../../authoring';

/** Keeps the shoulders above the hands of `HIGH_PLANK` while the legs move. */
export const STACKED_HIGH_PLANK: Pose = derivePose(HIGH_PLANK, {
  goals: { 'pelvis.z': placeLandmark('shoulder', 'z', 0.38) },
});

/** On the right forearm and facing +Z, with the head toward -X. */
export const SIDE_PLANK: Pose = createPose({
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
