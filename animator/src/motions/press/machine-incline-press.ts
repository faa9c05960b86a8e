import { createSeated, defineMotion, derivePose, keepWithin, reachRange } from '../../authoring';
import { createPressMachine } from '../../gear/machines/arm-lever-machines';
import { createLeverRep, EXTENDED_ARMS } from './shared/lever-rep';

const leverRadius = 0.8;

export default defineMotion({
  timeline: createLeverRep(derivePose(createSeated({ recline: 30 }), { neck: { flexion: -5 } }), {
    leverRadius,
    thumb: [-1, 0, 0],
    start: { target: [0.35, 0.04, 0.2], elbowDirection: [0.65, -0.9, -0.6], retraction: 10 },
    end: { target: [0.35, 0.41, 0.44], elbowDirection: [1, -0.8, -0.1], retraction: 5, goals: EXTENDED_ARMS },
  }),
  gear: [createPressMachine(leverRadius)],
  primaryMuscles: ['chest'],
  secondaryMuscles: ['frontDelts', 'triceps'],
  cameras: [
    { azimuth: 44, elevation: 8 },
    { azimuth: -14, elevation: 18 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [keepWithin('trunkLean', [25, 40]), reachRange('armElevation', [95, 125]), keepWithin('wristBend', [0, 25])],
});
