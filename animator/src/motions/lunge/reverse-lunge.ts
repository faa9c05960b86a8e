import { defineMotion, HANDS_ON_HIPS } from '../../authoring';
import { createReverseLunge, LUNGE_DEFAULTS } from './shared/lunges';

export default defineMotion({ ...LUNGE_DEFAULTS, timeline: createReverseLunge(HANDS_ON_HIPS) });
