import { createEzBar, defineMotion, keepWithin } from '../../authoring';
import { createPreacherBench } from '../../gear/machines/preacher-bench';
import { PREACHER_PAD_ANGLE, PREACHER_POSTURE, UPPER_ARMS_ON_PAD } from './shared/preacher-posture';
import { createTwoHandCurl } from './shared/two-hand-curl';

export default defineMotion({
  timeline: createTwoHandCurl({
    posture: PREACHER_POSTURE,
    gripHalfWidth: 0.2,
    grip: 'angled',
    upperArmAngles: [PREACHER_PAD_ANGLE, PREACHER_PAD_ANGLE],
    elbowAngles: [18, 114],
  }),
  gear: [createPreacherBench(), createEzBar()],
  primaryMuscles: ['biceps'],
  secondaryMuscles: ['brachialis', 'forearms'],
  cameras: [
    { azimuth: -28, elevation: 16 },
    { azimuth: 50, elevation: 8 },
  ],
  contacts: ['foot', 'pelvis', 'upperArm'],
  rules: [UPPER_ARMS_ON_PAD, keepWithin('elbowFlexion', [12, 128])],
  thumbnail: { pose: 'middle' },
});
