import { createMat, defineMotion, derivePose, SUPINE_KNEES_BENT } from '../../authoring';
import { createSitUpTimeline, SIT_UP_RULES } from './shared/sit-up';
import { SUPINE_CAMERAS } from './shared/supine';

const supine = derivePose(SUPINE_KNEES_BENT, { legs: { target: [0.13, 0, 0.74] } });

export default defineMotion({
  timeline: createSitUpTimeline(supine, { curled: -86, upright: -14 }),
  gear: [createMat()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques', 'hipFlexors', 'quads'],
  cameras: SUPINE_CAMERAS,
  contacts: ['pelvis', 'foot'],
  rules: SIT_UP_RULES,
  thumbnail: { pose: 'middle' },
});
