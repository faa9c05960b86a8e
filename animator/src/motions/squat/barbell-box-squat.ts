import { createBarbell, createSequence, defineMotion, derivePose, keepWithin } from '../../authoring';
import { createSquatRack } from '../../gear/squat-rack';
import { createSeatedOnBox, SQUAT_BOX } from './shared/box-squats';
import { BACK_SQUAT_STANCE, BARBELL_CAMERAS, SQUAT_DEFAULTS, THIGHS_LEVEL } from './shared/squats';

const top = derivePose(BACK_SQUAT_STANCE, { legs: { target: [0.33, 0, 0.095], toeOut: 26 } });

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSequence(top, [
    { to: createSeatedOnBox(top, 45), seconds: 1.6, pauseSeconds: 0.9, breath: 'inhale' },
    { to: top, seconds: 1.07, pauseSeconds: 0.35, breath: 'exhale' },
  ]),
  gear: [createBarbell(), createSquatRack('backRack'), SQUAT_BOX],
  primaryMuscles: ['glutes', 'quads'],
  secondaryMuscles: ['hamstrings', 'lowerBack'],
  cameras: BARBELL_CAMERAS,
  rules: [THIGHS_LEVEL, keepWithin('ankleFlexion', [-5, 24]), keepWithin('gripAheadOfMidFoot', [-0.08, 0.04])],
});
