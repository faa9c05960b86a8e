import { createBarbell, defineMotion, derivePose, keepWithin } from '../../authoring';
import { createSquatRack } from '../../gear/squat-rack';
import { HIGH_ELBOW_RACK } from './shared/arm-poses';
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
    ...HIGH_ELBOW_RACK,
    target: [0.29, 0.022, 0.024],
    hand: 'relaxed',
  },
});

const bottom = derivePose(createFrontLoadedBottom(top), {
  spine: { flexion: -10 },
  neck: { flexion: -6 },
  arms: { elbowDirection: [0, 0.11, 1] },
});

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSquatRep(top, bottom),
  gear: [createBarbell(), createSquatRack('frontRack')],
  secondaryMuscles: ['abs', 'midBack', 'lowerBack'],
  cameras: BARBELL_CAMERAS,
  rules: [HIPS_BELOW_KNEES, keepWithin('trunkLean', [0, 30]), keepWithin('armElevation', [75, 120])],
});
