import { createCableStation, createHinge, createRep, defineMotion, derivePose, placeLandmark } from '../../authoring';

const stance = derivePose(createHinge(14, 16), {
  arms: { flexion: 2, abduction: 6, rotation: -8, supination: -85, hand: 'grip' },
});

// The hands swing about the elbows, but keep their spacing on the bar.
const top = derivePose(stance, {
  arms: { elbow: 108 },
  goals: { 'arms.abduction': placeLandmark('leftGrip', 'x', 0.17) },
});

const bottom = derivePose(top, { arms: { flexion: 6, elbow: 10 } });

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'concentric' }),
  gear: [createCableStation({ pulley: [0, 2, 0.55], attachment: 'bar' })],
  primaryMuscles: ['triceps'],
  secondaryMuscles: ['forearms'],
  cameras: [
    { azimuth: 80, elevation: 5 },
    { azimuth: -128, elevation: 8 },
  ],
  contacts: ['foot'],
  thumbnail: { pose: 'middle' },
});
