import { createSeated, defineMotion, derivePose, keepWithin } from '../../authoring';
import { createPressMachine } from '../../gear/machines/arm-lever-machines';
import { createLeverRep, EXTENDED_ARMS } from '../press/shared/lever-rep';

const leverRadius = 0.75;

export default defineMotion({
  timeline: createLeverRep(derivePose(createSeated({ recline: 10 }), { neck: { flexion: -5 } }), {
    leverRadius,
    thumb: [-1, 0, 0],
    start: { target: [0.37, 0.14, 0.13], elbowDirection: [0.6, -1, 0.35], retraction: 4 },
    end: { target: [0.37, 0.65, 0.05], elbowDirection: [1, -0.2, 0.6], retraction: 0, goals: EXTENDED_ARMS },
  }),
  gear: [createPressMachine(leverRadius)],
  primaryMuscles: ['frontDelts', 'sideDelts'],
  secondaryMuscles: ['triceps'],
  cameras: [
    { azimuth: 55, elevation: 6 },
    { azimuth: -18, elevation: 8 },
  ],
  contacts: ['foot', 'pelvis', 'chest', 'head'],
  rules: [keepWithin('forearmTilt', [0, 25])],
  thumbnail: { pose: 'middle' },
});
