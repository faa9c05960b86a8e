import {
  createBarbell,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  STANDING,
  straightenElbows,
} from '../../authoring';

const racked = derivePose(STANDING, {
  spine: { flexion: -6 },
  neck: { flexion: -6 },
  arms: {
    anchor: 'shoulder',
    target: [0.3, 0.07, 0.14],
    thumb: 'inward',
    hand: 'grip',
    elbowDirection: [0.35, -1, 0.5],
    wrist: -15,
  },
});

const pastFace = derivePose(racked, { arms: { target: [0.3, 0.33, 0.125], elbowDirection: [0.6, -0.6, 0.8] } });

const overhead = derivePose(racked, {
  spine: { flexion: 0 },
  neck: { flexion: 2 },
  arms: { target: [0.3, 0.68, 0.01], elbowDirection: [1, 0, 0.6] },
  goals: { 'arms.y': straightenElbows() },
});

export default defineMotion({
  timeline: createRep(racked, overhead, { firstPhase: 'concentric', via: [pastFace] }),
  gear: [createBarbell('light')],
  primaryMuscles: ['frontDelts', 'sideDelts'],
  secondaryMuscles: ['triceps', 'traps'],
  cameras: [
    { azimuth: 25, elevation: 5 },
    { azimuth: -58, elevation: 5 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('kneeFlexion', [0, 10]), keepWithin('gripAheadOfMidFoot', [-0.05, 0.12])],
});
