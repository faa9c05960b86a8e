import { createBand, createBandAnchor, createRep, defineMotion, derivePose, type Triple } from '../../authoring';
import { FACE_PULL_END, FACE_PULL_START, HIGH_ELBOWS } from './shared/face-pull-poses';

const ANCHOR: Triple = [0, 1.65, 1.15];

const start = derivePose(FACE_PULL_START, { arms: { supination: -30 } });

export default defineMotion({
  timeline: createRep(start, FACE_PULL_END, { firstPhase: 'concentric' }),
  gear: [createBand(['leftGrip', ANCHOR, 'rightGrip']), createBandAnchor(ANCHOR)],
  primaryMuscles: ['rearDelts'],
  secondaryMuscles: ['midBack', 'rotatorCuff', 'traps'],
  cameras: [
    { azimuth: -72, elevation: 6 },
    { azimuth: 145, elevation: 14 },
  ],
  contacts: ['foot'],
  rules: [HIGH_ELBOWS],
});
