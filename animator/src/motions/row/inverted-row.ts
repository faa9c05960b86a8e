import {
  createPose,
  createRack,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  placeLandmark,
  restPart,
  straightenElbows,
} from '../../authoring';
import { ELBOW_PASSES_BACK } from './shared/row-arms';

const BAR_HEIGHT = 0.94;

const bottom = createPose({
  pelvis: { y: 0.3, z: 0.15, pitch: -74 },
  arms: {
    target: [0.32, BAR_HEIGHT, 0],
    thumb: 'inward',
    hand: 'grip',
    elbowDirection: [0.9, -0.8, -0.5],
    retraction: -8,
  },
  legs: { flexion: 1, knee: 2, ankle: -8 },
  goals: {
    'pelvis.y': restPart('foot'),
    'pelvis.z': placeLandmark('heel', 'z', 0.91),
    'pelvis.pitch': straightenElbows(),
  },
});

const top = derivePose(bottom, {
  pelvis: { y: 0.55, pitch: -55 },
  arms: { retraction: 15 },
  goals: { 'pelvis.y': restPart('foot'), 'pelvis.pitch': placeLandmark('sternum', 'y', BAR_HEIGHT - 0.03) },
});

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric' }),
  gear: [createRack({ barHeight: BAR_HEIGHT })],
  primaryMuscles: ['lats', 'midBack'],
  secondaryMuscles: ['biceps', 'rearDelts', 'abs'],
  cameras: [
    { azimuth: 36, elevation: 10 },
    { azimuth: -136, elevation: 2 },
  ],
  contacts: ['foot', 'hand'],
  rules: [keepWithin('hipFlexion', [-5, 8]), ELBOW_PASSES_BACK],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
