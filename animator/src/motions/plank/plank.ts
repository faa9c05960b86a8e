import { createHold, createMat, defineMotion, derivePose, FOREARM_PLANK, restPart } from '../../authoring';

const kneesDown = derivePose(FOREARM_PLANK, {
  legs: { flexion: 20, knee: 40, ankle: 15 },
  goals: { 'legs.knee': restPart('knee') },
});

export default defineMotion({
  timeline: createHold(kneesDown, FOREARM_PLANK),
  gear: [createMat()],
  primaryMuscles: ['obliques', 'abs'],
  secondaryMuscles: ['frontDelts', 'quads'],
  cameras: [
    { azimuth: 88, elevation: 4 },
    { azimuth: -62, elevation: 6 },
  ],
  contacts: ['foot', 'elbow'],
});
