import {
  alignLandmark,
  BENCH_HEIGHT,
  createFlatBench,
  createPose,
  createRep,
  defineMotion,
  derivePose,
  PALMS_DOWN,
  straightenElbows,
} from '../../authoring';
import { DIP } from './shared/dip-form';

// The front edge of the bench is at z = 0, and the fingers curl over it.
const top = createPose({
  pelvis: { y: 0.5, z: 0.135, pitch: -6 },
  arms: {
    ...PALMS_DOWN,
    target: [0.24, BENCH_HEIGHT, -0.035],
    hand: 'relaxed',
    elbowDirection: [0.1, 0, -1],
    retraction: 8,
    shrug: -3,
  },
  legs: { target: [0.13, 0, 0.9], toeOut: 5 },
  goals: { 'pelvis.y': straightenElbows() },
});

const bottom = derivePose(top, {
  pelvis: { y: 0.32, pitch: 2 },
  arms: { shrug: 0 },
  goals: { 'pelvis.y': alignLandmark('shoulder', 'y', 'elbow', 0.09) },
});

export default defineMotion({
  ...DIP,
  timeline: createRep(top, bottom, { firstPhase: 'eccentric' }),
  gear: [createFlatBench({ z: -0.14, yaw: 90 })],
  cameras: [
    { azimuth: 62, elevation: 8 },
    { azimuth: -115, elevation: 14 },
  ],
  contacts: ['hand', 'foot'],
});
