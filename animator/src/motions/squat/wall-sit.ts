import { bendKnees, createHold, createWall, defineMotion, derivePose, keepWithin, STANDING } from '../../authoring';
import { THIGHS_LEVEL } from './shared/squats';

const leaning = derivePose(STANDING, {
  pelvis: { z: -0.485, pitch: -1.5 },
  arms: { abduction: 12, flexion: -4, elbow: 6 },
  goals: { 'pelvis.y': bendKnees(20) },
});

const seated = derivePose(leaning, { goals: { 'pelvis.y': bendKnees(90) } });

export default defineMotion({
  timeline: createHold(leaning, seated),
  gear: [createWall({ z: -0.605 })],
  primaryMuscles: ['quads'],
  cameras: [
    { azimuth: 40, elevation: 12 },
    { azimuth: 86, elevation: 6 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [THIGHS_LEVEL, keepWithin('trunkLean', [0, 5]), keepWithin('kneeFlexion', [0, 95])],
  thumbnail: { cameraIndex: 1 },
});
