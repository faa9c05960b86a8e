import { createBarbell, defineMotion, derivePose, keepWithin } from '../../authoring';
import { createSquatRack } from '../../gear/squat-rack';
import { BARBELL_ON_SHOULDERS } from './shared/arm-poses';
import {
  BARBELL_CAMERAS,
  createFrontLoadedBottom,
  createSquatRep,
  HIPS_BELOW_KNEES,
  SQUAT_DEFAULTS,
  SQUAT_STANCE,
} from './shared/squats';

const top = derivePose(SQUAT_STANCE, {
  spine: { flexion: -4 },
  neck: { flexion: -4 },
  // An open hand is placed by its palm, so this target puts the fingers under the bar.
  arms: {
    ...BARBELL_ON_SHOULDERS,
    target: [0.28, 0, 0.033],
    fingers: [0, -0.3, -1],
    hand: 'relaxed',
    elbowDirection: [0.1, 0, 1],
  },
});

const bottom = derivePose(createFrontLoadedBottom(top), { arms: { elbowDirection: [0.1, 0.08, 1] } });

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSquatRep(top, bottom),
  gear: [createBarbell(), createSquatRack('frontRack')],
  secondaryMuscles: ['abs', 'midBack', 'lowerBack'],
  cameras: BARBELL_CAMERAS,
  rules: [HIPS_BELOW_KNEES, keepWithin('trunkLean', [0, 30]), keepWithin('armElevation', [75, 120])],
});
