import { bendKnees, defineMotion, derivePose, keepOverMidFoot, reachRange } from '../../authoring';
import { createSmithMachine } from '../../gear/machines/smith-machine';
import { VERTICAL_BAR_PATH } from '../press/shared/smith-press';
import { BACK_SQUAT_STANCE, createSquatRep } from './shared/squats';

/** The feet are half a foot length ahead of the bar. */
const BAR_OFFSET = -0.12;

const top = derivePose(BACK_SQUAT_STANCE, {
  pelvis: { pitch: 3 },
  goals: { 'pelvis.z': keepOverMidFoot('backRack', BAR_OFFSET) },
});

const bottom = derivePose(top, {
  pelvis: { pitch: 28 },
  neck: { flexion: -12 },
  goals: { 'pelvis.y': bendKnees(118) },
});

export default defineMotion({
  timeline: createSquatRep(top, bottom),
  gear: [createSmithMachine()],
  primaryMuscles: ['quads', 'glutes'],
  secondaryMuscles: ['hamstrings'],
  cameras: [
    { azimuth: -18, elevation: 8 },
    { azimuth: 52, elevation: 8 },
  ],
  contacts: ['foot'],
  rules: [VERTICAL_BAR_PATH, reachRange('hipAboveKnee', [-0.1, 0.02])],
});
