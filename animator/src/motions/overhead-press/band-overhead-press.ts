import {
  createBand,
  createRep,
  defineMotion,
  derivePose,
  getGripTransform,
  STANDING,
  transformPoint,
  type Triple,
} from '../../authoring';
import { createOverheadLockout, STANDING_PRESS } from './shared/shoulder-press';

/** The band leaves each fist at the little finger, so it runs outside the arm. */
const LITTLE_FINGER_OFFSET: Triple = [0, 0, -0.07];

// The elbows stay forward, inside the band.
const top = createOverheadLockout(STANDING, 0.26);
const halfway = derivePose(top, { arms: { target: [0.34, 0.4, 0.13], elbowDirection: [0.6, -0.6, 0.8] } });
const bottom = derivePose(top, { arms: { target: [0.32, 0.09, 0.14], elbowDirection: [0.25, -1, 0.4] } });

export default defineMotion({
  ...STANDING_PRESS,
  timeline: createRep(bottom, top, { firstPhase: 'concentric', via: [halfway] }),
  gear: [
    createBand([
      'leftGrip',
      (skeleton) => transformPoint(LITTLE_FINGER_OFFSET, getGripTransform(skeleton, 'left')),
      [0.19, 0.008, 0],
      [-0.19, 0.008, 0],
      (skeleton) => transformPoint(LITTLE_FINGER_OFFSET, getGripTransform(skeleton, 'right')),
      'rightGrip',
    ]),
  ],
});
