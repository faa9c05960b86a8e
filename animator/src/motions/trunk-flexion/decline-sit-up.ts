import { createDeclineBench, DECLINE_SUPINE, defineMotion, derivePose, reachRange } from '../../authoring';
import { createSitUpTimeline, SIT_UP_RULES } from './shared/sit-up';
import { SUPINE_CAMERAS } from './shared/supine';

// World axes keep the legs on the rollers while the pelvis turns.
const supine = derivePose(DECLINE_SUPINE, { neck: { flexion: 8 }, legs: { axes: 'world', flexion: 130 } });

export default defineMotion({
  timeline: createSitUpTimeline(supine, { curled: -98, upright: -26 }),
  gear: [createDeclineBench()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques', 'hipFlexors', 'quads'],
  cameras: SUPINE_CAMERAS,
  contacts: ['pelvis', 'shin'],
  rules: [...SIT_UP_RULES, reachRange('trunkLean', [100, 120])],
  thumbnail: { pose: 'middle' },
});
