import { createAdjustableBench, createBarbell, createRep, defineMotion } from '../../authoring';
import { createPressRack } from '../../gear/press-rack';
import { holdBarAtForehead, holdBarBelowChin, holdBarOverhead } from './shared/barbell-poses';
import { SEATED_PRESS, SEATED_UPRIGHT } from './shared/shoulder-press';

export default defineMotion({
  ...SEATED_PRESS,
  timeline: createRep(holdBarOverhead(SEATED_UPRIGHT), holdBarBelowChin(SEATED_UPRIGHT, 0.1), {
    firstPhase: 'eccentric',
    via: [holdBarAtForehead(SEATED_UPRIGHT)],
  }),
  gear: [createAdjustableBench(), createPressRack(), createBarbell('light')],
  secondaryMuscles: ['triceps', 'chest'],
  cameras: [
    { azimuth: 48, elevation: 12 },
    { azimuth: -16, elevation: 8 },
  ],
});
