import { createSequence, derivePose, limitTravel, type Pose, type Rule, type Timeline } from '../../../authoring';

const HEEL_DROP = 20;
const HEEL_RAISE = 36;

/** From the stretch, through `flat`, onto the toes. `slope` is that of the surface under the feet in `flat`. */
export function createHeelDropRep(flat: Pose, slope = 0): Timeline {
  // `slope` turns the foot about its ball, whereas a negative `heelRaise` would turn it about the heel.
  const stretched = derivePose(flat, { legs: { slope: slope + HEEL_DROP } });
  const raised = derivePose(flat, { legs: { heelRaise: HEEL_RAISE } });
  return createSequence(stretched, [
    { to: raised, via: [flat], seconds: 0.8, pauseSeconds: 0.6, breath: 'exhale' },
    { to: stretched, via: [flat], seconds: 1.2, pauseSeconds: 0.7, breath: 'inhale' },
  ]);
}

export const FULL_ANKLE_RANGE: Rule = limitTravel('ankleFlexion', [45, 70]);
