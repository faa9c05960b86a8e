import { createDumbbells, createRep, defineMotion, derivePose, STANDING } from '../../authoring';

const bottom = derivePose(STANDING, {
  arms: { flexion: 5, abduction: 14, rotation: 12, elbow: 14, supination: 60, hand: 'grip', retraction: 3 },
});

const top = derivePose(bottom, { arms: { flexion: 12, abduction: 10, elbow: 132, supination: 85 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric' }),
  gear: [createDumbbells()],
  primaryMuscles: ['biceps'],
  secondaryMuscles: ['brachialis', 'forearms'],
  cameras: [
    { azimuth: -38, elevation: 5 },
    { azimuth: 72, elevation: 5 },
  ],
  contacts: ['foot'],
  thumbnail: { pose: 'middle' },
});
