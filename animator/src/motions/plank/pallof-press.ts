import {
  bendElbows,
  bendKnees,
  createCableStation,
  createHold,
  defineMotion,
  derivePose,
  keepWithin,
  reachRange,
  STANDING,
} from '../../authoring';
import { claspHandle } from '../rotation/shared/two-hand-holds';
import { createOffsetMeasure } from './shared/measures';

const stance = derivePose(STANDING, {
  pelvis: { pitch: 5 },
  legs: { target: [0.21, 0, 0.075] },
  goals: { 'pelvis.y': bendKnees(22) },
});

const atChest = derivePose(stance, claspHandle([0, -0.11, 0.25]));
const pressed = derivePose(stance, claspHandle([0, -0.08, 0.58]), { goals: { 'leftArm.z': bendElbows(14) } });

export default defineMotion({
  timeline: createHold(atChest, pressed, { transitionSeconds: 1.1, holdSeconds: 2.2 }),
  gear: [createCableStation({ pulley: [-1.1, 1.31, 0.36], attachment: 'handle', towerOffset: [-0.16, 0, 0] })],
  primaryMuscles: ['obliques', 'abs'],
  secondaryMuscles: ['frontDelts'],
  cameras: [
    { azimuth: 64, elevation: 8 },
    { azimuth: 14, elevation: 10 },
  ],
  contacts: ['foot'],
  rules: [
    keepWithin(createOffsetMeasure('leftGrip', 'x', 'sternum'), [-0.02, 0.02]),
    keepWithin('spineTwist', [-2, 2]),
    reachRange('elbowFlexion', [0, 20]),
  ],
  thumbnail: { cameraIndex: 0 },
});
