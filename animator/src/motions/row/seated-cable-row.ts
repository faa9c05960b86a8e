import { createRep, defineMotion, derivePose, keepWithin, straightenElbows } from '../../authoring';
import { createLowRowMachine } from '../../gear/machines/low-row-machine';
import { LOW_ROW_POSTURE } from './shared/low-row-posture';

const extended = derivePose(LOW_ROW_POSTURE, {
  arms: {
    anchor: 'shoulder',
    target: [0.1, -0.25, 0.56],
    palm: 'inward',
    hand: 'grip',
    elbowDirection: [0.5, -0.7, -0.6],
    retraction: -12,
  },
  goals: { 'arms.reach': straightenElbows() },
});

const pulled = derivePose(extended, {
  pelvis: { pitch: -2 },
  spine: { flexion: -4 },
  arms: { target: [0.1, -0.3, 0.215], retraction: 16 },
});

export default defineMotion({
  timeline: createRep(extended, pulled, { firstPhase: 'concentric' }),
  gear: [createLowRowMachine('doubleHandle')],
  primaryMuscles: ['lats', 'midBack'],
  secondaryMuscles: ['biceps', 'rearDelts'],
  cameras: [
    { azimuth: 68, elevation: 14 },
    { azimuth: -136, elevation: 16 },
  ],
  contacts: ['foot', 'pelvis'],
  rules: [keepWithin('trunkLean', [0, 10]), keepWithin('kneeFlexion', [15, 45])],
});
