import { createRep, createSeated, defineMotion, derivePose, limitTravel, reachRange } from '../../authoring';
import { createLegExtensionMachine } from '../../gear/machines/leg-extension-machine';

const bent = derivePose(createSeated({ seatHeight: 0.56, recline: 12 }), {
  arms: { anchor: 'pelvis', target: [0.27, -0.065, -0.06], thumb: [0, 0.4, 1], hand: 'grip' },
  legs: { axes: 'world', flexion: 86, abduction: 2, knee: 95, ankle: 0 },
});

const extended = derivePose(bent, { legs: { knee: 6 } });

export default defineMotion({
  timeline: createRep(bent, extended, { firstPhase: 'concentric' }),
  gear: [createLegExtensionMachine()],
  primaryMuscles: ['quads'],
  cameras: [
    { azimuth: 35, elevation: 16 },
    { azimuth: 82, elevation: 12 },
  ],
  contacts: ['pelvis', 'chest', 'shin'],
  rules: [reachRange('kneeFlexion', [0, 10]), limitTravel('hipFlexion', [0, 3])],
});
