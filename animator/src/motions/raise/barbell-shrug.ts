import { alignLandmark, createBarbell, defineMotion, derivePose, placeLandmark, STANDING } from '../../authoring';
import { createShrugTimeline, SHRUG_RULES } from './shared/shrug';

const stance = derivePose(STANDING, {
  arms: { flexion: 12, abduction: 7, rotation: -35, elbow: 6, supination: -55, hand: 'grip' },
  goals: {
    'arms.abduction': placeLandmark('leftGrip', 'x', 0.25),
    'arms.flexion': alignLandmark('grip', 'z', 'lap', 0.022),
  },
});

export default defineMotion({
  timeline: createShrugTimeline(stance),
  gear: [createBarbell()],
  primaryMuscles: ['traps'],
  secondaryMuscles: ['sideDelts', 'forearms'],
  cameras: [
    { azimuth: -22, elevation: 10 },
    { azimuth: 155, elevation: 14 },
  ],
  contacts: ['foot'],
  rules: SHRUG_RULES,
});
