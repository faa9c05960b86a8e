import {
  createKettlebells,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  STANDING,
  straightenElbows,
} from '../../authoring';
import { STANDING_PRESS } from './shared/shoulder-press';

const racked = derivePose(STANDING, {
  leftArm: { anchor: 'leftShoulder', target: [-0.04, 0.02, 0.2], hand: 'grip', elbowDirection: [0.15, -1, 0.1] },
  rightArm: { abduction: 18, hand: 'fist' },
  legs: { target: [0.17, 0, 0.075] },
});

const halfway = derivePose(racked, {
  leftArm: { target: [0.13, 0.34, 0.19], supination: -20, elbowDirection: [0.6, -0.6, 0.7] },
});

const overhead = derivePose(racked, {
  leftArm: { target: [0.03, 0.66, 0.03], supination: -40, elbowDirection: [0.9, 0, 0.7] },
  goals: { 'leftArm.y': straightenElbows('left') },
});

export default defineMotion({
  ...STANDING_PRESS,
  timeline: createRep(racked, overhead, { firstPhase: 'concentric', via: [halfway] }),
  gear: [createKettlebells('left')],
  primaryMuscles: ['leftFrontDelts', 'leftSideDelts'],
  secondaryMuscles: ['leftTriceps', 'abs'],
  rules: [...STANDING_PRESS.rules, keepWithin('wristBend', [0, 10], 'left')],
});
