import { createPose, createRep, defineMotion, derivePose, keepWithin, limitTravel } from '../../authoring';
import { createBackExtensionBench } from '../../gear/machines/back-extension-bench';

const top = createPose({
  pelvis: { y: 0.9, pitch: 44 },
  leftArm: {
    anchor: 'sternum',
    axes: 'chest',
    target: [-0.08, 0.08, -0.005],
    palm: 'backward',
    fingers: [-0.8, 0.5, -0.35],
    elbowDirection: [0.5, -1, 0.6],
  },
  rightArm: {
    anchor: 'sternum',
    axes: 'chest',
    target: [0.08, 0.06, 0.025],
    palm: 'backward',
    fingers: [0.8, 0.5, -0.45],
    elbowDirection: [0.5, -0.8, 1],
  },
  legs: { axes: 'world', flexion: -43, abduction: 1, knee: 2 },
});

const bottom = derivePose(top, { pelvis: { pitch: 118 } });

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'eccentric', concentricSeconds: 1.15 }),
  gear: [createBackExtensionBench()],
  primaryMuscles: ['lowerBack', 'glutes'],
  secondaryMuscles: ['hamstrings'],
  cameras: [
    { azimuth: 82, elevation: 10 },
    { azimuth: -128, elevation: 26 },
  ],
  contacts: ['foot', 'thigh', 'shin'],
  rules: [keepWithin('spineFlexion', [-3, 5]), keepWithin('hipFlexion', [-3, 90]), limitTravel('hipFlexion', [60, 90])],
  thumbnail: { pose: 'start', cameraIndex: 0 },
});
