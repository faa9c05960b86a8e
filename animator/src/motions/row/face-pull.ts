import { createCableStation, createRep, defineMotion, derivePose } from '../../authoring';
import { FACE_PULL_END, FACE_PULL_START, HIGH_ELBOWS } from './shared/face-pull-poses';

const start = derivePose(FACE_PULL_START, { arms: { supination: 30 } });

const end = derivePose(FACE_PULL_END, { arms: { supination: 65 } });

export default defineMotion({
  timeline: createRep(start, end, { firstPhase: 'concentric' }),
  gear: [createCableStation({ pulley: [0, 1.7, 1.2], attachment: 'invertedRope' })],
  primaryMuscles: ['rearDelts'],
  secondaryMuscles: ['midBack', 'rotatorCuff', 'traps'],
  cameras: [
    { azimuth: 82, elevation: 6 },
    { azimuth: -148, elevation: 14 },
  ],
  contacts: ['foot'],
  rules: [HIGH_ELBOWS],
});
