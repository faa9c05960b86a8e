import { createBarbell, defineMotion, keepWithin } from '../../authoring';
import { OVERHAND_GRIP } from './shared/grip-rules';
import { ELBOWS_AT_SIDES } from './shared/standing-curl';
import { createTwoHandCurl } from './shared/two-hand-curl';

export default defineMotion({
  timeline: createTwoHandCurl({
    gripHalfWidth: 0.23,
    grip: 'overhand',
    upperArmAngles: [7, 10],
    elbowAngles: [12, 130],
  }),
  gear: [createBarbell('light')],
  primaryMuscles: ['biceps', 'brachialis', 'forearms'],
  cameras: [
    { azimuth: 24, elevation: 5 },
    { azimuth: -56, elevation: 8 },
  ],
  contacts: ['foot'],
  rules: [ELBOWS_AT_SIDES, OVERHAND_GRIP, keepWithin('wristBend', [0, 20])],
  thumbnail: { pose: 'middle' },
});
