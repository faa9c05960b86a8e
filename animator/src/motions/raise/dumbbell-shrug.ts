import { createDumbbells, defineMotion, derivePose, placeLandmark, STANDING } from '../../authoring';
import { createShrugTimeline, SHRUG_RULES } from './shared/shrug';

const stance = derivePose(STANDING, {
  arms: { flexion: 2, abduction: 10, elbow: 6, hand: 'grip' },
  goals: { 'arms.abduction': placeLandmark('leftGrip', 'x', 0.25) },
});

export default defineMotion({
  timeline: createShrugTimeline(stance),
  gear: [createDumbbells()],
  primaryMuscles: ['traps'],
  secondaryMuscles: ['sideDelts', 'forearms'],
  cameras: [
    { azimuth: 25, elevation: 10 },
    { azimuth: 160, elevation: 14 },
  ],
  contacts: ['foot'],
  rules: SHRUG_RULES,
});
