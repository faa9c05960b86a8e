import {
  BENCH_HEIGHT,
  createFlatBench,
  createRep,
  createSeated,
  defineMotion,
  derivePose,
  limitTravel,
} from '../../authoring';
import { HEELS_OFF_FLOOR } from './shared/supine';

const extended = derivePose(createSeated({ recline: 50 }), {
  spine: { flexion: 16 },
  neck: { flexion: 18 },
  arms: {
    target: [0.15, BENCH_HEIGHT - 0.005, -0.19],
    palm: 'inward',
    fingers: [-0.2, -1, 0.3],
    elbowDirection: [0.35, 0, -1],
  },
  legs: { axes: 'world', flexion: 96, abduction: -2, knee: 14, ankle: -25 },
});

const tucked = derivePose(extended, {
  pelvis: { pitch: -38 },
  spine: { flexion: 28 },
  neck: { flexion: 6 },
  legs: { flexion: 156, knee: 122 },
});

export default defineMotion({
  timeline: createRep(extended, tucked, { firstPhase: 'concentric' }),
  gear: [createFlatBench({ z: -0.5 })],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques', 'hipFlexors', 'quads'],
  cameras: [
    { azimuth: 86, elevation: 10 },
    { azimuth: -54, elevation: 28 },
  ],
  contacts: ['pelvis', 'hand'],
  rules: [HEELS_OFF_FLOOR, limitTravel('hipFlexion', [60, 90]), limitTravel('kneeFlexion', [90, 120])],
  thumbnail: { pose: 'middle' },
});
