import { createMat, createSequence, defineMotion, derivePose, reachRange, SUPINE } from '../../authoring';
import { HEELS_OFF_FLOOR, LOWER_BACK_DOWN, STRAIGHT_KNEES } from './shared/supine';

const lowered = derivePose(SUPINE, { legs: { flexion: 94, abduction: -2, ankle: -15 } });
const raised = derivePose(lowered, { legs: { flexion: 180, ankle: -5 } });

export default defineMotion({
  timeline: createSequence(lowered, [
    { to: raised, seconds: 1.2, pauseSeconds: 0.25, breath: 'exhale' },
    { to: lowered, seconds: 2.4, pauseSeconds: 0.15, breath: 'inhale' },
  ]),
  gear: [createMat()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques', 'hipFlexors', 'quads'],
  cameras: [
    { azimuth: 88, elevation: 14 },
    { azimuth: -125, elevation: 32 },
  ],
  contacts: ['pelvis', 'chest', 'head', 'hand'],
  rules: [LOWER_BACK_DOWN, STRAIGHT_KNEES, HEELS_OFF_FLOOR, reachRange('hipFlexion', [85, 100])],
});
