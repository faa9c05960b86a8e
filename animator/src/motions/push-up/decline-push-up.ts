import {
  BENCH_HEIGHT,
  createFlatBench,
  defineMotion,
  derivePose,
  keepWithin,
  restPart,
  straightenElbows,
} from '../../authoring';
import { createPushUpRep, PUSH_UP, PUSH_UP_TOP, STRAIGHT_HIPS } from './shared/push-up-form';

const top = derivePose(PUSH_UP_TOP, {
  pelvis: { y: 0.6, pitch: 92 },
  arms: { target: [0.29, 0, 0.42] },
  legs: { ankle: -5 },
  goals: { 'pelvis.y': restPart('foot', BENCH_HEIGHT), 'pelvis.pitch': straightenElbows() },
});

export default defineMotion({
  ...PUSH_UP,
  timeline: createPushUpRep(top, restPart('head', 0.06)),
  gear: [createFlatBench({ x: -0.2, z: -0.94, yaw: 90 })],
  cameras: [
    { azimuth: 88, elevation: 4 },
    { azimuth: 58, elevation: 2 },
  ],
  rules: [STRAIGHT_HIPS, keepWithin('trunkLean', [88, 115])],
});
