import {
  alternateSides,
  createMat,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  straightenElbows,
} from '../../authoring';
import { createBodyBendMeasure } from './shared/measures';
import { STACKED_HIGH_PLANK } from './shared/poses';
import { LEVEL_HIPS } from './shared/rules';

const plank = derivePose(STACKED_HIGH_PLANK, { arms: { target: [0.18, 0, 0.43] }, legs: { abduction: 10 } });

const tapping = derivePose(plank, {
  pelvis: { x: -0.012 },
  leftArm: {
    anchor: 'rightShoulder',
    axes: 'chest',
    target: [0.04, 0, 0.11],
    palm: [-0.3, 0, -1],
    fingers: [-1, 0.4, -0.3],
    elbowDirection: [0.4, -0.8, 1],
  },
  goals: { 'pelvis.pitch': straightenElbows('right') },
});

export default defineMotion({
  timeline: alternateSides(
    createSequence(plank, [
      { to: tapping, seconds: 0.8, pauseSeconds: 0.25, breath: 'exhale' },
      { to: plank, seconds: 0.8, pauseSeconds: 0.2, breath: 'inhale' },
    ]),
  ),
  gear: [createMat()],
  primaryMuscles: ['obliques', 'abs'],
  secondaryMuscles: ['frontDelts', 'chest', 'triceps'],
  cameras: [
    { azimuth: 68, elevation: 8 },
    { azimuth: -24, elevation: 6 },
  ],
  contacts: ['foot'],
  rules: [LEVEL_HIPS, keepWithin(createBodyBendMeasure(), [0, 8])],
  thumbnail: { cameraIndex: 1 },
});
