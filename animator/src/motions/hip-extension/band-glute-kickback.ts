import {
  createLoopBand,
  createWall,
  defineMotion,
  derivePose,
  keepWithin,
  reachRange,
  restPart,
} from '../../authoring';
import { ON_LEFT_LEG } from '../hinge/shared/single-leg';
import { createPausedRep } from './shared/paused-rep';

const WALL_Z = 0.52;

const start = derivePose(ON_LEFT_LEG, {
  pelvis: { x: 0.03, z: -0.01, pitch: 9 },
  arms: {
    target: [0.21, 1.34, WALL_Z - 0.012],
    palm: 'forward',
    fingers: [0, 1, 0.08],
    hand: 'flat',
    elbowDirection: [0.3, -1, 0],
  },
  rightLeg: { flexion: -11, abduction: 3, knee: 14, ankle: 5 },
  goals: { 'rightLeg.ankle': restPart('rightFoot') },
});

const kicked = derivePose(start, { pelvis: { pitch: 12 }, rightLeg: { flexion: -35, knee: 6, ankle: 10 } });

export default defineMotion({
  timeline: createPausedRep(start, kicked),
  gear: [createLoopBand('ankles'), createWall({ z: WALL_Z, yaw: 180 })],
  primaryMuscles: ['rightGlutes'],
  secondaryMuscles: ['rightHamstrings'],
  cameras: [
    { azimuth: -96, elevation: 6 },
    { azimuth: -140, elevation: 12 },
  ],
  contacts: ['leftFoot', 'hand'],
  rules: [reachRange('hipFlexion', [-25, -12], 'right'), keepWithin('trunkLean', [0, 15])],
});
