import {
  BENCH_HEIGHT,
  createDumbbells,
  createFlatBench,
  createPose,
  defineMotion,
  PALMS_DOWN,
  restPart,
  straightenElbows,
} from '../../authoring';
import { createKickback } from './shared/kickback';

const stance = createPose({
  pelvis: { y: 0.9, pitch: 80 },
  neck: { flexion: -8 },
  leftLeg: { target: [0.24, 0, -0.04], toeOut: 10 },
  rightLeg: { axes: 'world', flexion: 10, abduction: 2, knee: 100, ankle: -45 },
  rightArm: { ...PALMS_DOWN, target: [-0.13, BENCH_HEIGHT, 0.64] },
  goals: { 'pelvis.y': restPart('rightKnee', BENCH_HEIGHT), 'pelvis.pitch': straightenElbows('right') },
});

export default defineMotion({
  ...createKickback(stance),
  gear: [createFlatBench({ x: -0.11, z: 0.3 }), createDumbbells('left')],
  cameras: [
    { azimuth: 82, elevation: 8 },
    { azimuth: 120, elevation: 28 },
  ],
  contacts: ['leftFoot', 'rightKnee', 'rightHand'],
  thumbnail: { cameraIndex: 0 },
});
