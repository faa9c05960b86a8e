import {
  createCableStation,
  createMat,
  createRep,
  defineMotion,
  derivePose,
  KNEELING,
  limitTravel,
  restPart,
} from '../../authoring';

const top = derivePose(KNEELING, {
  pelvis: { pitch: 26 },
  neck: { flexion: 6 },
  arms: {
    anchor: 'head',
    axes: 'head',
    target: [0.11, -0.03, 0.07],
    palm: 'inward',
    hand: 'grip',
    elbowDirection: [0.1, -0.7, 1],
  },
  legs: { flexion: 10, knee: 104 },
  goals: { 'legs.knee': restPart('foot') },
});

const curled = derivePose(top, { pelvis: { pitch: 40 }, spine: { flexion: 60 }, neck: { flexion: 12 } });

export default defineMotion({
  timeline: createRep(top, curled, { firstPhase: 'concentric', concentricSeconds: 1.1 }),
  gear: [createMat(), createCableStation({ pulley: [0, 1.9, 0.6], attachment: 'rope', towerOffset: [0, 0, 0.22] })],
  primaryMuscles: ['abs', 'obliques'],
  cameras: [
    { azimuth: 78, elevation: 4 },
    { azimuth: -120, elevation: 6 },
  ],
  contacts: ['knee', 'foot'],
  rules: [
    limitTravel('spineFlexion', [50, 70]),
    limitTravel('hipFlexion', [0, 15]),
    limitTravel('hipAboveKnee', [0, 0.01]),
  ],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
