import { createBarbell, createRep, defineMotion, keepWithin, STANDING } from '../../authoring';
import { createSquatRack } from '../../gear/squat-rack';
import { holdBarAtForehead, holdBarBelowChin, holdBarOverhead, STANDING_CHEST_UP } from './shared/barbell-poses';
import { STANDING_PRESS } from './shared/shoulder-press';

export default defineMotion({
  ...STANDING_PRESS,
  timeline: createRep(holdBarBelowChin(STANDING_CHEST_UP), holdBarOverhead(STANDING), {
    firstPhase: 'concentric',
    via: [holdBarAtForehead(STANDING_CHEST_UP)],
  }),
  gear: [createBarbell('light'), createSquatRack('frontRack')],
  secondaryMuscles: ['triceps', 'abs', 'chest'],
  cameras: [
    { azimuth: 34, elevation: 5 },
    { azimuth: -10, elevation: 5 },
  ],
  rules: [...STANDING_PRESS.rules, keepWithin('gripAheadOfMidFoot', [-0.05, 0.12])],
});
