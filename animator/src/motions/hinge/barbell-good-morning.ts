import { createBarbell, defineMotion } from '../../authoring';
import { createSquatRack } from '../../gear/squat-rack';
import { BARBELL_ON_BACK } from '../squat/shared/arm-poses';
import { createGoodMorning, GOOD_MORNING } from './shared/good-morning';

export default defineMotion({
  ...GOOD_MORNING,
  // The body sits further back to balance the bar.
  timeline: createGoodMorning(BARBELL_ON_BACK, 72, -0.05),
  gear: [createBarbell('light'), createSquatRack('backRack')],
  cameras: [
    { azimuth: -118, elevation: 8 },
    { azimuth: 128, elevation: 10 },
  ],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
