import {
  BENCH_HEIGHT,
  createFlatBench,
  defineMotion,
  derivePose,
  keepWithin,
  placeLandmark,
  restPart,
  straightenElbows,
} from '../../authoring';
import { createPushUpRep, PUSH_UP, PUSH_UP_TOP, STRAIGHT_HIPS } from './shared/push-up-form';

const top = derivePose(PUSH_UP_TOP, {
  pelvis: { y: 0.65, pitch: 52 },
  arms: { target: [0.28, BENCH_HEIGHT, 0.2] },
  goals: { 'pelvis.y': restPart('foot'), 'pelvis.pitch': straightenElbows() },
});

export default defineMotion({
  ...PUSH_UP,
  timeline: createPushUpRep(top, placeLandmark('sternum', 'y', BENCH_HEIGHT + 0.08)),
  gear: [createFlatBench({ z: 0.28, yaw: 90 })],
  rules: [STRAIGHT_HIPS, keepWithin('trunkLean', [45, 75])],
});
