import { createSeated, defineMotion, keepWithin } from '../../authoring';
import { createPressMachine } from '../../gear/machines/arm-lever-machines';
import { createLeverRep, EXTENDED_ARMS } from './shared/lever-rep';

const leverRadius = 0.72;

export default defineMotion({
  timeline: createLeverRep(createSeated({ recline: 8 }), {
    leverRadius,
    thumb: [-1, 0, 0],
    start: { target: [0.34, -0.1, 0.21], elbowDirection: [0.8, -0.55, -1], retraction: 10 },
    end: { target: [0.34, -0.06, 0.6], elbowDirection: [1, -0.8, -0.4], retraction: 5, goals: EXTENDED_ARMS },
  }),
  gear: [createPressMachine(leverRadius)],
  primaryMuscles: ['chest'],
  secondaryMuscles: ['triceps', 'frontDelts'],
  cameras: [
    { azimuth: 34, elevation: 12 },
    { azimuth: -72, elevation: 8 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [keepWithin('forearmTilt', [65, 90]), keepWithin('wristBend', [0, 25])],
  thumbnail: { cameraIndex: 0 },
});
