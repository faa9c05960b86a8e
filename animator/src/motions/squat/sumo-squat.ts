import { defineMotion, derivePose } from '../../authoring';
import { HANDS_CLASPED } from './shared/arm-poses';
import { createSquatBottom, createSquatRep } from './shared/squats';
import { SUMO_SQUAT_DEFAULTS, SUMO_STANCE } from './shared/sumo-squats';

const top = derivePose(SUMO_STANCE, { arms: HANDS_CLASPED });

export default defineMotion({
  ...SUMO_SQUAT_DEFAULTS,
  timeline: createSquatRep(top, createSquatBottom(top, { pitch: 26, kneeFlexion: 108, balanceOffset: -0.05 })),
});
