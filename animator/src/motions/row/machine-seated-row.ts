import { createSeated, defineMotion, derivePose, limitTravel, reachRange } from '../../authoring';
import { createSeatedRowMachine } from '../../gear/machines/arm-lever-machines';
import { createLeverRep, EXTENDED_ARMS } from '../press/shared/lever-rep';

const leverRadius = 0.8;

const braced = derivePose(createSeated({ seatHeight: 0.5, recline: -6 }), {
  legs: { target: [0.18, 0.16, 0.66], toeOut: 5, slope: 25 },
});

export default defineMotion({
  timeline: createLeverRep(braced, {
    leverRadius,
    thumb: [0, 1, 0.7],
    start: { target: [0.25, -0.17, 0.63], elbowDirection: [0.4, -1, -0.2], retraction: -12, goals: EXTENDED_ARMS },
    end: { target: [0.25, -0.23, 0.13], elbowDirection: [0.3, -0.5, -1], retraction: 16 },
  }),
  gear: [createSeatedRowMachine(leverRadius)],
  primaryMuscles: ['midBack', 'lats'],
  secondaryMuscles: ['biceps', 'rearDelts'],
  cameras: [
    { azimuth: 98, elevation: 8 },
    { azimuth: -145, elevation: 16 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [reachRange('shoulderExtension', [25, 60]), limitTravel('trunkLean', [0, 2])],
});
