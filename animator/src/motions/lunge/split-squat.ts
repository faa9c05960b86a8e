import { createRep, defineMotion, derivePose, HANDS_ON_HIPS } from '../../authoring';
import { createLungeBottom, createLungeStance, LEFT_LEG_DEFAULTS } from './shared/lunges';

const top = derivePose(createLungeStance(HANDS_ON_HIPS), { pelvis: { z: -0.37 } });

export default defineMotion({
  ...LEFT_LEG_DEFAULTS,
  cameras: [
    { azimuth: 42, elevation: 8 },
    { azimuth: 98, elevation: 6 },
  ],
  timeline: createRep(top, createLungeBottom(HANDS_ON_HIPS), { firstPhase: 'eccentric' }),
});
