import { bendKnees, createRep, createSeated, defineMotion, derivePose, keepWithin, limitTravel } from '../../authoring';
import { createHorizontalLegPressMachine } from '../../gear/machines/horizontal-leg-press-machine';

const bent = derivePose(createSeated({ seatHeight: 0.5, recline: 28 }), {
  neck: { flexion: 6 },
  arms: { anchor: 'pelvis', target: [0.29, -0.04, 0.04], thumb: [0, 1, 1], hand: 'grip' },
  legs: { target: [0.18, 0.8, 0.7], slope: 76, toeOut: 10 },
  goals: { 'pelvis.z': bendKnees(95) },
});

const extended = derivePose(bent, { pelvis: { z: -0.27 }, goals: { 'pelvis.z': bendKnees(22) } });

export default defineMotion({
  timeline: createRep(bent, extended, { firstPhase: 'concentric', concentricSeconds: 1.1 }),
  gear: [createHorizontalLegPressMachine()],
  primaryMuscles: ['quads', 'glutes'],
  secondaryMuscles: ['hamstrings'],
  cameras: [
    { azimuth: 126, elevation: 24 },
    { azimuth: 88, elevation: 8 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [limitTravel('trunkLean', [0, 1]), keepWithin('kneeFlexion', [8, 100])],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
