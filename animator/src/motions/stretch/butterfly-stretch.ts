import { createHold, createPose, defineMotion, derivePose, keepWithin, placeLandmark, restPart } from '../../authoring';
import { createSupineMat } from '../trunk-flexion/shared/supine';

const upright = createPose({
  pelvis: { y: 0.1, pitch: 9 },
  spine: { flexion: 8 },
  neck: { flexion: -12 },
  legs: { axes: 'world', flexion: 108, abduction: 52, rotation: 78, knee: 138, ankle: -22 },
  arms: {
    anchor: 'leftAnkle',
    target: [0.015, 0.045, 0.01],
    palm: [0, -1, -0.6],
    wrist: -15,
    retraction: -5,
    elbowDirection: [1, 0, -0.3],
  },
  goals: {
    'pelvis.y': restPart('pelvis'),
    'legs.rotation': restPart('foot'),
    'legs.knee': placeLandmark('leftMidFoot', 'x', 0.008),
  },
});

const leaning = derivePose(upright, { pelvis: { pitch: 26 }, legs: { flexion: 98, abduction: 54 } });

export default defineMotion({
  timeline: createHold(upright, leaning),
  gear: [createSupineMat()],
  primaryMuscles: ['adductors'],
  cameras: [
    { azimuth: -80, elevation: 22 },
    { azimuth: 26, elevation: 38 },
  ],
  contacts: ['pelvis', 'foot'],
  rules: [keepWithin('hipAbduction', [45, 65]), keepWithin('spineFlexion', [0, 15])],
  thumbnail: { pose: 'start', cameraIndex: 1 },
});
