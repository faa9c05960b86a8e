import {
  createDumbbells,
  defineMotion,
  derivePose,
  keepWithin,
  placeLandmark,
  STANDING,
  straightenElbows,
} from '../../authoring';
import { createCarry, createWalkingLane } from './shared/carry';

const standing = derivePose(STANDING, {
  arms: {
    anchor: 'shoulder',
    target: [0.29, -0.62, 0.02],
    thumb: 'forward',
    hand: 'grip',
    retraction: 3,
    elbowDirection: [1, -0.2, -0.4],
  },
  goals: { 'arms.y': straightenElbows() },
});

const squatting = derivePose(standing, {
  pelvis: { y: 0.5, z: -0.24, pitch: 54 },
  spine: { flexion: 11 },
  neck: { flexion: -18 },
  arms: { retraction: -14, shrug: -5 },
  goals: { 'pelvis.y': placeLandmark('grip', 'y', 0.06) },
});

export default defineMotion({
  timeline: createCarry(squatting, standing),
  gear: [createDumbbells(), createWalkingLane()],
  primaryMuscles: ['forearms', 'traps'],
  secondaryMuscles: ['abs', 'obliques', 'sideDelts'],
  cameras: [
    { azimuth: 42, elevation: 10 },
    { azimuth: 112, elevation: 10 },
  ],
  contacts: [],
  slidingParts: ['foot'],
  rules: [keepWithin('elbowFlexion', [0, 15]), keepWithin('spineFlexion', [-5, 12])],
  thumbnail: { cameraIndex: 0 },
});
