import { createDumbbells, defineMotion, placeLandmark } from '../../authoring';
import { createFrontRaiseTimeline } from './shared/front-raise';
import { SHOULDER_HEIGHT_RULES } from './shared/rules';

export default defineMotion({
  timeline: createFrontRaiseTimeline({ goals: { 'arms.abduction': placeLandmark('leftGrip', 'x', 0.19) } }),
  gear: [createDumbbells()],
  primaryMuscles: ['frontDelts'],
  secondaryMuscles: ['sideDelts', 'chest'],
  cameras: [
    { azimuth: -42, elevation: 14 },
    { azimuth: 78, elevation: 8 },
  ],
  contacts: ['foot'],
  rules: SHOULDER_HEIGHT_RULES,
});
