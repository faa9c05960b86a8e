import {
  bendKnees,
  createBarbell,
  createRep,
  defineMotion,
  derivePose,
  keepOverMidFoot,
  keepWithin,
  reachRange,
  STANDING,
} from '../../authoring';

const top = derivePose(STANDING, {
  pelvis: { pitch: 8 },
  spine: { flexion: -4 },
  arms: {
    anchor: 'backRack',
    axes: 'chest',
    target: [0.42, 0, 0],
    thumb: 'inward',
    hand: 'grip',
    elbowDirection: [0.25, -1, -0.4],
    retraction: 12,
  },
  legs: { target: [0.235, 0, 0.075], toeOut: 22 },
  goals: { 'pelvis.z': keepOverMidFoot('backRack', -0.03) },
});

const bottom = derivePose(top, {
  pelvis: { pitch: 40 },
  neck: { flexion: -16 },
  goals: { 'pelvis.y': bendKnees(122), 'pelvis.z': keepOverMidFoot('backRack') },
});

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'eccentric', concentricSeconds: 1.2 }),
  gear: [createBarbell()],
  primaryMuscles: ['quads', 'glutes'],
  secondaryMuscles: ['hamstrings', 'adductors', 'lowerBack'],
  cameras: [
    { azimuth: 36, elevation: 8 },
    { azimuth: 125, elevation: 8 },
  ],
  contacts: ['foot'],
  rules: [reachRange('hipAboveKnee', [-0.1, 0.02]), keepWithin('gripAheadOfMidFoot', [-0.04, 0.04])],
  thumbnail: { cameraIndex: 0 },
});
