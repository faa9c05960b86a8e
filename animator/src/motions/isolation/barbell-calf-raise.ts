import { createBarbell, defineMotion } from '../../authoring';
import { createSquatRack } from '../../gear/squat-rack';
import { BARBELL_ON_BACK } from '../squat/shared/arm-poses';
import { createStandingCalfRaise, FLOOR_CALF_RAISE_DEFAULTS } from './shared/floor-calf-raises';

export default defineMotion({
  ...FLOOR_CALF_RAISE_DEFAULTS,
  timeline: createStandingCalfRaise({ pelvis: { pitch: 7 }, spine: { flexion: -4 }, arms: BARBELL_ON_BACK }),
  gear: [createBarbell(), createSquatRack('backRack')],
  cameras: [
    { azimuth: 116, elevation: 5 },
    { azimuth: -152, elevation: 6 },
  ],
});
