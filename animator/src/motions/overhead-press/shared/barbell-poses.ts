import { derivePose, STANDING, type Pose } from '../../../authoring';
import { createOverheadLockout } from './shoulder-press';

const GRIP_HALF_WIDTH = 0.31;

export function holdBarOverhead(posture: Pose): Pose {
  return derivePose(createOverheadLockout(posture, GRIP_HALF_WIDTH), { neck: { flexion: 2 }, arms: { wrist: -12 } });
}

export function holdBarAtForehead(posture: Pose): Pose {
  return derivePose(holdBarOverhead(posture), {
    neck: { flexion: -6 },
    arms: { target: [GRIP_HALF_WIDTH, 0.33, 0.138], elbowDirection: [0.6, -0.6, 0.8] },
  });
}

/** The bar is `height` above the shoulder joints: on the collarbones by default. */
export function holdBarBelowChin(posture: Pose, height = 0.05): Pose {
  return derivePose(holdBarAtForehead(posture), {
    arms: { target: [GRIP_HALF_WIDTH, height, 0.14], elbowDirection: [0.35, -1, 0.5] },
  });
}

/** A lifted chest moves the chin out of the bar's path. */
export const STANDING_CHEST_UP = derivePose(STANDING, { spine: { flexion: -6 } });
