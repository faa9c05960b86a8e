import {
  bendKnees,
  createCableStation,
  createRep,
  defineMotion,
  derivePose,
  HANDS_ON_HIPS,
  keepWithin,
  mirrorPose,
  reachRange,
  type Triple,
} from '../../authoring';
import { createTowerHandle } from '../../gear/tower-handle';
import { ON_LEFT_LEG } from '../hinge/shared/single-leg';

const PULLEY_X = -0.58;
const GRIP: Triple = [-0.6, 1.2, 0.06];
const TOWER_X = -0.74;

const start = derivePose(mirrorPose(ON_LEFT_LEG), {
  pelvis: { x: -0.03, pitch: 2, roll: -2 },
  spine: { sideBend: 2 },
  leftArm: HANDS_ON_HIPS,
  rightArm: { target: GRIP, thumb: 'up', hand: 'grip', elbowDirection: [0.2, -1, -0.5] },
  leftLeg: { flexion: 13, abduction: 0, knee: 4, ankle: -4 },
  goals: { 'pelvis.y': bendKnees(8, 'right') },
});

const raised = derivePose(start, { pelvis: { x: -0.07 }, leftLeg: { flexion: 6, abduction: 38 } });

export default defineMotion({
  timeline: createRep(start, raised, { firstPhase: 'concentric' }),
  gear: [
    createCableStation({
      pulley: [PULLEY_X, 0.16, 0.24],
      attachment: 'ankleStrap',
      towerOffset: [TOWER_X - PULLEY_X, 0, 0],
    }),
    createTowerHandle(GRIP, [TOWER_X - GRIP[0], 0, 0]),
  ],
  primaryMuscles: ['leftAbductors', 'leftGlutes'],
  cameras: [
    { azimuth: 22, elevation: 8 },
    { azimuth: 158, elevation: 10 },
  ],
  contacts: ['rightFoot', 'rightHand'],
  rules: [
    reachRange('hipAbduction', [30, 45], 'left'),
    keepWithin('kneeFlexion', [0, 10]),
    keepWithin('trunkLean', [0, 6]),
  ],
});
