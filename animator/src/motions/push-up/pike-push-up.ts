import {
  bendKnees,
  createPose,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  PALMS_DOWN,
  reachRange,
  restPart,
  straightenElbows,
} from '../../authoring';

const top = createPose({
  pelvis: { y: 0.92, z: -0.1, pitch: 143 },
  arms: { ...PALMS_DOWN, target: [0.24, 0, 0.42], elbowDirection: [0.5, -0.3, 1] },
  legs: { target: [0.11, 0, -0.5], heelRaise: 40 },
  goals: { 'pelvis.y': bendKnees(8), 'pelvis.z': straightenElbows() },
});

const bottom = derivePose(top, {
  pelvis: { y: 0.78, z: 0.12, pitch: 136 },
  arms: { elbowDirection: [0.5, -0.9, 0.2] },
  legs: { heelRaise: 62 },
  goals: { 'pelvis.y': bendKnees(8), 'pelvis.z': restPart('head', 0.07) },
});

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'eccentric' }),
  primaryMuscles: ['frontDelts', 'sideDelts'],
  secondaryMuscles: ['triceps', 'chest', 'abs'],
  cameras: [
    { azimuth: 56, elevation: 10 },
    { azimuth: 96, elevation: 5 },
  ],
  contacts: ['foot', 'hand'],
  rules: [keepWithin('hipFlexion', [80, 125]), reachRange('armElevation', [155, 180])],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
