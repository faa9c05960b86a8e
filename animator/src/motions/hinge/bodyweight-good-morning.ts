import { defineMotion, HANDS_BEHIND_HEAD } from '../../authoring';
import { createGoodMorning, GOOD_MORNING } from './shared/good-morning';

export default defineMotion({
  ...GOOD_MORNING,
  timeline: createGoodMorning(HANDS_BEHIND_HEAD, 78),
  cameras: [
    { azimuth: 66, elevation: 6 },
    { azimuth: 125, elevation: 12 },
  ],
  thumbnail: { pose: 'middle' },
});
