import {
  createRep,
  defineMotion,
  derivePose,
  HANGING,
  keepWithin,
  placeLandmark,
  straightenElbows,
} from '../../authoring';
import { ASSIST_PULL_UP_GRIP, createAssistMachine } from '../../gear/machines/assist-machine';

const [, HANDLE_HEIGHT] = ASSIST_PULL_UP_GRIP;

const bottom = derivePose(HANGING, {
  pelvis: { y: 1 },
  arms: { target: ASSIST_PULL_UP_GRIP },
  legs: { axes: 'world', flexion: 3, knee: 95, ankle: -30 },
  goals: { 'pelvis.y': straightenElbows(), 'pelvis.z': placeLandmark('knee', 'z', -0.02) },
});

const halfway = derivePose(bottom, {
  pelvis: { y: 1.26, pitch: -3 },
  spine: { flexion: -6 },
  arms: { elbowDirection: [0.9, -0.6, 0.5], retraction: 4 },
});

const top = derivePose(halfway, {
  pelvis: { y: 1.55, pitch: -4 },
  spine: { flexion: -8 },
  arms: { elbowDirection: [0.7, -1, 0.2], retraction: 8, shrug: -4 },
  goals: { 'pelvis.y': placeLandmark('chin', 'y', HANDLE_HEIGHT + 0.04) },
});

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric', via: [halfway], concentricSeconds: 1.2 }),
  gear: [createAssistMachine()],
  primaryMuscles: ['lats'],
  secondaryMuscles: ['biceps', 'midBack', 'rearDelts'],
  cameras: [
    { azimuth: 98, elevation: 4 },
    { azimuth: -155, elevation: 6 },
  ],
  contacts: ['hand', 'knee'],
  rules: [keepWithin('hipFlexion', [-5, 10])],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
