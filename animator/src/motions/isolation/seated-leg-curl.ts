import { createRep, createSeated, defineMotion, derivePose, limitTravel } from '../../authoring';
import { createSeatedLegCurlMachine } from '../../gear/machines/leg-curl-machines';

const extended = derivePose(createSeated({ seatHeight: 0.58, recline: 14 }), {
  arms: {
    anchor: 'pelvis',
    target: [0.18, 0.23, 0.35],
    thumb: [0, 1, 0.1],
    hand: 'grip',
    elbowDirection: [0.3, -1, -0.4],
  },
  legs: { axes: 'world', flexion: 90, abduction: 2, knee: 10, ankle: 5 },
});

const curled = derivePose(extended, { legs: { knee: 115 } });

export default defineMotion({
  timeline: createRep(extended, curled, { firstPhase: 'concentric' }),
  gear: [createSeatedLegCurlMachine()],
  primaryMuscles: ['hamstrings'],
  secondaryMuscles: ['calves'],
  cameras: [
    { azimuth: 55, elevation: 0 },
    { azimuth: 94, elevation: 0 },
  ],
  contacts: ['pelvis', 'chest', 'thigh', 'shin'],
  rules: [limitTravel('kneeFlexion', [95, 125]), limitTravel('hipFlexion', [0, 3])],
});
