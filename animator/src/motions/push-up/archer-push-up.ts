import {
  alternateSides,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  placeLandmark,
  restPart,
} from '../../authoring';
import { HAND_SPACING } from '../press/shared/measures';
import { PUSH_UP, PUSH_UP_TOP, STRAIGHT_HIPS } from './shared/push-up-form';

const top = derivePose(PUSH_UP_TOP, {
  arms: { target: [0.53, 0, 0.38], palm: 'down', fingers: [1, 0, 0.5], elbowDirection: [0.2, -1, -0.6] },
  legs: { abduction: 6 },
});

// The inherited pitch goal keeps the far arm straight while the yaw carries the chest to the left hand.
const overLeftHand = derivePose(top, {
  pelvis: { yaw: 5 },
  spine: { sideBend: 8 },
  leftArm: { retraction: 8 },
  goals: { 'pelvis.yaw': restPart('chest', 0.11), 'pelvis.x': placeLandmark('toes', 'x', 0) },
});

export default defineMotion({
  ...PUSH_UP,
  timeline: alternateSides(createRep(top, overLeftHand, { firstPhase: 'eccentric' })),
  cameras: [
    { azimuth: 48, elevation: 6 },
    { azimuth: 0, elevation: 12 },
  ],
  rules: [STRAIGHT_HIPS, keepWithin(HAND_SPACING, [0.9, 1.2]), keepWithin('spineTwist', [-3, 3])],
  thumbnail: { cameraIndex: 1 },
});
