import { BENCH_HEIGHT, createDumbbells, createFlatBench, defineMotion } from '../../authoring';
import { DUMBBELLS_AT_SIDES } from '../squat/shared/arm-poses';
import { createStepUp, STEP_EDGE_Z, STEP_UP_DEFAULTS } from './shared/step-ups';

const BENCH_HALF_WIDTH = 0.14;

export default defineMotion({
  ...STEP_UP_DEFAULTS,
  timeline: createStepUp(DUMBBELLS_AT_SIDES, BENCH_HEIGHT),
  gear: [createDumbbells(), createFlatBench({ z: STEP_EDGE_Z + BENCH_HALF_WIDTH, yaw: 90 })],
});
