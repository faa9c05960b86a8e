import { createHold, type Pose, type Timeline } from '../../../authoring';

/** A rep that holds the contraction in `top` for a second. */
export function createPausedRep(bottom: Pose, top: Pose, via: Pose[] = []): Timeline {
  return createHold(bottom, top, { via, transitionSeconds: 1.1, holdSeconds: 1 });
}
