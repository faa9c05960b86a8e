import {
  createKettlebells,
  createMat,
  defineMotion,
  derivePose,
  restPart,
  straightenElbows,
  SUPINE_KNEES_BENT,
} from '../../authoring';
import { createFloorPressRep, FLOOR_PRESS } from './shared/floor-press';

const top = derivePose(SUPINE_KNEES_BENT, {
  leftArm: {
    anchor: 'leftShoulder',
    target: [0.01, 0.6, 0.02],
    supination: -40,
    hand: 'grip',
    elbowDirection: [0.7, -1, -0.3],
    retraction: 6,
  },
  rightArm: { abduction: 25 },
  goals: { 'leftArm.y': straightenElbows('left') },
});

const halfway = derivePose(top, {
  leftArm: { target: [0.1, 0.48, 0.15], supination: -28, elbowDirection: [0.55, -0.8, -0.6] },
});

const bottom = derivePose(halfway, {
  leftArm: { target: [0.14, 0.3, 0.23], supination: -15 },
  goals: { 'leftArm.y': restPart('leftElbow') },
});

export default defineMotion({
  ...FLOOR_PRESS,
  timeline: createFloorPressRep(top, bottom, [halfway]),
  gear: [createMat(), createKettlebells('left')],
  primaryMuscles: ['leftChest'],
  secondaryMuscles: ['leftTriceps', 'leftFrontDelts'],
  cameras: [
    { azimuth: 104, elevation: 18 },
    { azimuth: -48, elevation: 40 },
  ],
});
