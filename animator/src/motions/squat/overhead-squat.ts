import {
  createBarbell,
  defineMotion,
  derivePose,
  keepOverMidFoot,
  keepWithin,
  straightenElbows,
} from '../../authoring';
import { createSquatBottom, createSquatRep, SQUAT_DEFAULTS, SQUAT_STANCE, THIGHS_LEVEL } from './shared/squats';

const top = derivePose(SQUAT_STANCE, {
  arms: { anchor: 'shoulder', target: [0.5, 0.58, 0], thumb: 'inward', hand: 'grip', elbowDirection: [1, -0.5, 0.3] },
  legs: { target: [0.26, 0, 0.075], toeOut: 24 },
  goals: { 'arms.y': straightenElbows(), 'arms.z': keepOverMidFoot('grip') },
});

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSquatRep(top, createSquatBottom(top, { pitch: 31, kneeFlexion: 126 })),
  gear: [createBarbell('light')],
  primaryMuscles: ['quads', 'glutes', 'frontDelts', 'sideDelts'],
  secondaryMuscles: ['abs', 'traps', 'lowerBack'],
  cameras: [
    { azimuth: 24, elevation: 6 },
    { azimuth: 105, elevation: 6 },
  ],
  rules: [THIGHS_LEVEL, keepWithin('elbowFlexion', [0, 12]), keepWithin('gripAheadOfMidFoot', [-0.03, 0.03])],
});
