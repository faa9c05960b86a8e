import {
  createPose,
  createRep,
  createStabilityBall,
  defineMotion,
  derivePose,
  limitTravel,
  restOnBall,
} from '../../authoring';
import { ARMS_CROSSED_ON_CHEST } from './shared/crossed-arms';

const stretched = createPose(ARMS_CROSSED_ON_CHEST, {
  pelvis: { y: 0.6, z: 0.2, pitch: -67 },
  spine: { flexion: -24 },
  neck: { flexion: 8 },
  legs: { target: [0.25, 0, 0.82], toeOut: 12 },
  goals: { 'pelvis.y': restOnBall('pelvis') },
});

const curled = derivePose(stretched, { spine: { flexion: 26 }, neck: { flexion: 14 } });

export default defineMotion({
  timeline: createRep(stretched, curled, { firstPhase: 'concentric' }),
  gear: [createStabilityBall()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques'],
  cameras: [
    { azimuth: 82, elevation: 12 },
    { azimuth: -40, elevation: 26 },
  ],
  contacts: ['foot', 'pelvis'],
  rules: [limitTravel('hipFlexion', [0, 5])],
});
