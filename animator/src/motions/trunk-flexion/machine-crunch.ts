import { createRep, createSeated, defineMotion, derivePose, limitTravel } from '../../authoring';
import { createCrunchMachine } from '../../gear/machines/crunch-machine';

const upright = derivePose(createSeated({ seatHeight: 0.56, recline: 8 }), {
  arms: {
    anchor: 'shoulder',
    axes: 'chest',
    target: [0.2, 0.21, 0.14],
    thumb: [0, -0.15, -1],
    hand: 'grip',
    elbowDirection: [0.2, -0.5, 1],
  },
  legs: { axes: 'world', flexion: 86, abduction: 5, knee: 92, ankle: 5 },
});

const curled = derivePose(upright, { pelvis: { pitch: -2 }, spine: { flexion: 52 }, neck: { flexion: 8 } });

export default defineMotion({
  timeline: createRep(upright, curled, { firstPhase: 'concentric' }),
  gear: [createCrunchMachine()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques'],
  cameras: [
    { azimuth: 80, elevation: 6 },
    { azimuth: 32, elevation: 4 },
  ],
  contacts: ['pelvis', 'chest', 'shin'],
  rules: [limitTravel('spineFlexion', [40, 65]), limitTravel('hipFlexion', [0, 10])],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
