import { BARBELL_FLOOR_HEIGHT } from '../../../authoring';
import { createLockout, createPullPosition, OVERHAND_GRIP } from './pull';

export const GRIP_HALF_WIDTH = 0.27;

export const BARBELL_LOCKOUT = createLockout({ arms: { ...OVERHAND_GRIP, target: [GRIP_HALF_WIDTH, 0.8, 0.085] } });

export const BAR_AT_KNEES = createPullPosition(BARBELL_LOCKOUT, {
  grip: [GRIP_HALF_WIDTH, 0.52, 0.035],
  hipZ: -0.26,
  kneeFlexion: 36,
  pitch: 58,
});

export const BAR_ON_FLOOR = createPullPosition(BARBELL_LOCKOUT, {
  grip: [GRIP_HALF_WIDTH, BARBELL_FLOOR_HEIGHT, 0.035],
  hipZ: -0.34,
  kneeFlexion: 79,
});
