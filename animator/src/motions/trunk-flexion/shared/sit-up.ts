import { createRep, derivePose, type Pose, reachRange, type Rule, type Timeline } from '../../../authoring';
import { ARMS_CROSSED_ON_CHEST } from './crossed-arms';

export const SIT_UP_RULES: Rule[] = [reachRange('trunkLean', [0, 15]), reachRange('spineFlexion', [35, 55])];

/** The spine curls before the hips flex. `pelvisPitches` are those at the end of the curl and at the top. */
export function createSitUpTimeline(supine: Pose, pelvisPitches: { curled: number; upright: number }): Timeline {
  const lying = derivePose(supine, ARMS_CROSSED_ON_CHEST);
  const curled = derivePose(lying, {
    pelvis: { pitch: pelvisPitches.curled },
    spine: { flexion: 42 },
    neck: { flexion: 20 },
  });
  const upright = derivePose(lying, {
    pelvis: { pitch: pelvisPitches.upright },
    spine: { flexion: 28 },
    neck: { flexion: 4 },
  });
  return createRep(lying, upright, { firstPhase: 'concentric', via: [curled], concentricSeconds: 1.35 });
}
