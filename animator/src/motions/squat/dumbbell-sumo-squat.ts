import { createTwoHandDumbbell, defineMotion, derivePose, straightenElbows } from '../../authoring';
import { createSquatBottom, createSquatRep } from './shared/squats';
import { SUMO_SQUAT_DEFAULTS, SUMO_STANCE } from './shared/sumo-squats';

const top = derivePose(SUMO_STANCE, {
  pelvis: { pitch: 4 },
  arms: { anchor: 'shoulder', target: [0.055, -0.54, 0.15], palm: 'inward', retraction: -6 },
  goals: { 'arms.y': straightenElbows() },
});

const bottom = derivePose(createSquatBottom(top, { pitch: 30, kneeFlexion: 110, balanceOffset: -0.05 }), {
  arms: { target: [0.055, -0.56, 0.05] },
  goals: { 'arms.y': straightenElbows() },
});

export default defineMotion({
  ...SUMO_SQUAT_DEFAULTS,
  timeline: createSquatRep(top, bottom),
  gear: [createTwoHandDumbbell()],
});
