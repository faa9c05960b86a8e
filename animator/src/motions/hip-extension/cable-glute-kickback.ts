import { createCableStation, createRep, defineMotion, derivePose, limitTravel, reachRange } from '../../authoring';
import { createTowerHandle } from '../../gear/tower-handle';
import { ON_LEFT_LEG } from '../hinge/shared/single-leg';

const PULLEY_Z = 0.7;
const GRIP_X = 0.18;
const GRIP_Y = 1.2;
const GRIP_Z = 0.72;
const TOWER_Z = 0.86;

const start = derivePose(ON_LEFT_LEG, {
  pelvis: { x: 0.02, z: -0.06, pitch: 28 },
  neck: { flexion: -6 },
  arms: { target: [GRIP_X, GRIP_Y, GRIP_Z], thumb: 'up', hand: 'grip', elbowDirection: [0.4, -1, -0.2] },
  rightLeg: { flexion: 12, abduction: 2, knee: 46, ankle: 22 },
});

const kicked = derivePose(start, { pelvis: { pitch: 30 }, rightLeg: { flexion: -46, knee: 12, ankle: 14 } });

export default defineMotion({
  timeline: createRep(start, kicked, { firstPhase: 'concentric' }),
  gear: [
    createCableStation({
      pulley: [0, 0.16, PULLEY_Z],
      attachment: 'ankleStrap',
      side: 'right',
      towerOffset: [0, 0, TOWER_Z - PULLEY_Z],
    }),
    ...[GRIP_X, -GRIP_X].map((x) => createTowerHandle([x, GRIP_Y, GRIP_Z], [0, 0, TOWER_Z - GRIP_Z])),
  ],
  primaryMuscles: ['rightGlutes'],
  secondaryMuscles: ['rightHamstrings'],
  cameras: [
    { azimuth: -88, elevation: 6 },
    { azimuth: -138, elevation: 12 },
  ],
  contacts: ['leftFoot', 'hand'],
  rules: [reachRange('hipFlexion', [-22, -10], 'right'), limitTravel('trunkLean', [0, 4])],
});
