import { createPose, createRep, defineMotion, derivePose, limitTravel } from '../../authoring';
import { createLyingLegCurlMachine } from '../../gear/machines/leg-curl-machines';

const extended = createPose({
  pelvis: { y: 0.78, pitch: 95 },
  neck: { flexion: -10 },
  arms: {
    anchor: 'shoulder',
    target: [0.23, -0.3, 0.33],
    thumb: [0, 1, 0.2],
    hand: 'grip',
    elbowDirection: [0.4, -1, 0.7],
  },
  legs: { axes: 'world', flexion: -78, abduction: 1, knee: 12, ankle: 0 },
});

const curled = derivePose(extended, { legs: { knee: 122 } });

export default defineMotion({
  timeline: createRep(extended, curled, { firstPhase: 'concentric' }),
  gear: [createLyingLegCurlMachine()],
  primaryMuscles: ['hamstrings'],
  secondaryMuscles: ['calves'],
  cameras: [
    { azimuth: 128, elevation: 26 },
    { azimuth: 76, elevation: 16 },
  ],
  contacts: ['pelvis', 'chest', 'thigh', 'shin'],
  rules: [limitTravel('kneeFlexion', [95, 125]), limitTravel('hipFlexion', [0, 3])],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
