import {
  createAdjustableBench,
  createDumbbells,
  createRep,
  defineMotion,
  derivePose,
  limitTravel,
} from '../../authoring';
import { createOverheadLockout, SEATED_PRESS, SEATED_UPRIGHT } from './shared/shoulder-press';

const top = createOverheadLockout(SEATED_UPRIGHT, 0.18);

const bottom = derivePose(top, {
  arms: { target: [0.17, 0.1, 0.23], thumb: 'outward', elbowDirection: [0.05, -1, 0.3] },
});
const opening = derivePose(top, {
  arms: { target: [0.29, 0.25, 0.22], thumb: [0.45, 0, -0.9], elbowDirection: [0.45, -0.8, 0.6] },
});
const rising = derivePose(top, {
  arms: { target: [0.34, 0.46, 0.11], thumb: [-0.7, 0, -0.7], elbowDirection: [0.9, -0.5, 0.6] },
});

export default defineMotion({
  ...SEATED_PRESS,
  timeline: createRep(bottom, top, { firstPhase: 'concentric', via: [opening, rising], concentricSeconds: 1.3 }),
  gear: [createAdjustableBench(), createDumbbells()],
  rules: [...SEATED_PRESS.rules, limitTravel('supination', [100, 190])],
  thumbnail: { pose: 'start', cameraIndex: 0 },
});
