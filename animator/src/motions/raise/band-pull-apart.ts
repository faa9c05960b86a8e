import { createBand, createRep, defineMotion, derivePose, STANDING } from '../../authoring';

const together = derivePose(STANDING, {
  arms: { flexion: 84, abduction: 4, rotation: -25, elbow: 8, supination: -60, hand: 'grip', retraction: -6 },
});

const apart = derivePose(together, { arms: { abduction: 74, retraction: 12 } });

export default defineMotion({
  timeline: createRep(together, apart, { firstPhase: 'concentric' }),
  gear: [createBand(['leftGrip', 'rightGrip'])],
  primaryMuscles: ['rearDelts', 'midBack'],
  secondaryMuscles: ['rotatorCuff', 'traps'],
  cameras: [
    { azimuth: 28, elevation: 10 },
    { azimuth: 135, elevation: 24 },
  ],
  contacts: ['foot'],
  thumbnail: { pose: 'middle' },
});
