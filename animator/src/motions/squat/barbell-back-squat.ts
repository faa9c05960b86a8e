import {
  bendKnees,
  createBarbell,
  defineMotion,
  derivePose,
  keepOverMidFoot,
  keepWithin,
  reachRange,
} from '../../authoring';
import { createSquatRack } from '../../gear/squat-rack';
import { BACK_SQUAT_STANCE, BARBELL_CAMERAS, createSquatRep, SQUAT_DEFAULTS } from './shared/squats';

const bottom = derivePose(BACK_SQUAT_STANCE, {
  pelvis: { pitch: 40 },
  neck: { flexion: -16 },
  goals: { 'pelvis.y': bendKnees(122), 'pelvis.z': keepOverMidFoot('backRack') },
});

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSquatRep(BACK_SQUAT_STANCE, bottom),
  gear: [createBarbell(), createSquatRack('backRack')],
  secondaryMuscles: ['hamstrings', 'adductors', 'lowerBack'],
  cameras: BARBELL_CAMERAS,
  rules: [reachRange('hipAboveKnee', [-0.1, 0.02]), keepWithin('gripAheadOfMidFoot', [-0.04, 0.04])],
});
