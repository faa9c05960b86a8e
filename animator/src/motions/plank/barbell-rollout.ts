import {
  createBarbell,
  createMat,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  KNEELING,
  reachRange,
  restPart,
  straightenElbows,
} from '../../authoring';

/** The radius of the largest plate of a `medium` barbell. */
const BAR_HEIGHT = 0.17;

const start = derivePose(KNEELING, {
  pelvis: { pitch: 55 },
  spine: { flexion: 11 },
  neck: { flexion: -4 },
  arms: { target: [0.23, BAR_HEIGHT, 0.5], thumb: 'inward', hand: 'grip' },
  legs: { flexion: -6 },
  goals: { 'pelvis.pitch': straightenElbows() },
});

const extended = derivePose(start, {
  spine: { flexion: 7 },
  arms: { target: [0.23, BAR_HEIGHT, 1.43] },
  legs: { flexion: -57, knee: 37 },
  goals: { 'legs.knee': restPart('foot') },
});

export default defineMotion({
  timeline: createRep(start, extended, { firstPhase: 'eccentric', concentricSeconds: 1.35 }),
  gear: [createMat(), createBarbell('medium')],
  primaryMuscles: ['obliques', 'abs'],
  secondaryMuscles: ['lats', 'frontDelts'],
  cameras: [
    { azimuth: 112, elevation: 10 },
    { azimuth: -52, elevation: 22 },
  ],
  contacts: ['knee', 'hand'],
  rules: [
    keepWithin('elbowFlexion', [0, 15]),
    keepWithin('spineFlexion', [3, 12]),
    reachRange('armElevation', [130, 170]),
  ],
  thumbnail: { cameraIndex: 1 },
});
