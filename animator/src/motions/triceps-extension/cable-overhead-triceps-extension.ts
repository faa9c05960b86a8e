import {
  createCableStation,
  createRep,
  createSplitStance,
  defineMotion,
  derivePose,
  keepWithin,
} from '../../authoring';

const flexed = derivePose(createSplitStance(0.62), {
  pelvis: { z: -0.2, pitch: 36 },
  neck: { flexion: -2 },
  rightLeg: { heelRaise: 30 },
  arms: { flexion: 158, abduction: 2, rotation: -14, elbow: 115, hand: 'grip' },
});

const extended = derivePose(flexed, { arms: { flexion: 160, elbow: 8 } });

export default defineMotion({
  timeline: createRep(flexed, extended, { firstPhase: 'concentric' }),
  gear: [createCableStation({ pulley: [0, 2, -0.9], attachment: 'rope' })],
  primaryMuscles: ['triceps'],
  secondaryMuscles: ['abs'],
  cameras: [
    { azimuth: 88, elevation: 5 },
    { azimuth: -48, elevation: 8 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('armElevation', [150, 180]), keepWithin('trunkLean', [25, 45])],
  thumbnail: { pose: 'middle' },
});
