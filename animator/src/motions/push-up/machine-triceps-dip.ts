import { createSeated, defineMotion, keepWithin, reachRange } from '../../authoring';
import { createDipMachine } from '../../gear/machines/arm-lever-machines';
import { createLeverRep, EXTENDED_ARMS } from '../press/shared/lever-rep';

/** Negative, so that the pivot is behind the seat. */
const leverRadius = -0.48;

export default defineMotion({
  timeline: createLeverRep(createSeated(), {
    leverRadius,
    thumb: [0, 0.55, 1],
    start: { target: [0.28, -0.39, 0.03], elbowDirection: [0.25, 0, -1], retraction: 8 },
    end: { target: [0.28, -0.62, 0.04], elbowDirection: [0.25, 0, -1], retraction: 4, goals: EXTENDED_ARMS },
  }),
  gear: [createDipMachine(leverRadius)],
  primaryMuscles: ['triceps'],
  secondaryMuscles: ['chest', 'frontDelts'],
  cameras: [
    { azimuth: -66, elevation: 10 },
    { azimuth: 118, elevation: 14 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [reachRange('shoulderExtension', [40, 65]), keepWithin('elbowFlexion', [5, 110])],
  thumbnail: { pose: 'start', cameraIndex: 1 },
});
