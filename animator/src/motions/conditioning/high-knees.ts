import { defineMotion, keepWithin, reachRange } from '../../authoring';
import { createRunInPlace } from './shared/running';

export default defineMotion({
  timeline: createRunInPlace({
    partlyLiftedLeg: { flexion: 76, knee: 92, ankle: -8 },
    liftedLeg: { flexion: 97, knee: 104, ankle: 0 },
    armSwingAngle: 45,
    pitch: 6,
  }),
  primaryMuscles: ['quads', 'hipFlexors'],
  secondaryMuscles: ['calves', 'abs'],
  cameras: [
    { azimuth: -32, elevation: 8 },
    { azimuth: 85, elevation: 5 },
  ],
  contacts: [],
  isBallistic: true,
  rules: [reachRange('hipAboveKnee', [-0.1, 0]), keepWithin('trunkLean', [0, 8])],
  thumbnail: { cameraIndex: 1 },
});
