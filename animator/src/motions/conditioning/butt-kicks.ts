import { defineMotion, keepWithin, reachRange } from '../../authoring';
import { createRunInPlace } from './shared/running';

export default defineMotion({
  timeline: createRunInPlace({
    partlyLiftedLeg: { flexion: 9, knee: 92, ankle: -25 },
    liftedLeg: { flexion: 10, knee: 141, ankle: -30 },
    armSwingAngle: 30,
    pitch: 7,
  }),
  primaryMuscles: ['hamstrings'],
  secondaryMuscles: ['calves', 'quads'],
  cameras: [
    { azimuth: -100, elevation: 5 },
    { azimuth: 140, elevation: 8 },
  ],
  contacts: [],
  isBallistic: true,
  rules: [reachRange('kneeFlexion', [130, 150]), keepWithin('hipFlexion', [0, 25])],
  thumbnail: { cameraIndex: 0 },
});
