import {
  bendKnees,
  buildBox,
  createFixedGear,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  reachRange,
  STANDING,
} from '../../authoring';

const WALL_Z = -0.32;

// Wider than `createWall`, so that the spread arms stay on it.
const wall = buildBox([0, 1.1, WALL_Z - 0.03], [1.4, 2.2, 0.06], { name: 'wall', material: 'wall' });

const elbowsDown = derivePose(STANDING, {
  pelvis: { z: WALL_Z + 0.117, pitch: -2 },
  arms: { abduction: 58, rotation: 92, elbow: 118, hand: 'flat', retraction: 16 },
  goals: { 'pelvis.y': bendKnees(16) },
});

const armsUp = derivePose(elbowsDown, { arms: { abduction: 142, elbow: 22, retraction: 12 } });

export default defineMotion({
  timeline: createSequence(elbowsDown, [
    { to: armsUp, seconds: 1.5, pauseSeconds: 0.25, breath: 'exhale' },
    { to: elbowsDown, seconds: 1.5, pauseSeconds: 0.35, breath: 'inhale' },
  ]),
  gear: [createFixedGear([wall])],
  primaryMuscles: ['sideDelts', 'frontDelts', 'rearDelts'],
  secondaryMuscles: ['traps', 'midBack', 'serratus'],
  cameras: [
    { azimuth: -10, elevation: 8 },
    { azimuth: 60, elevation: 10 },
  ],
  contacts: ['foot', 'pelvis', 'chest', 'head', 'elbow', 'hand'],
  slidingParts: ['elbow', 'hand'],
  rules: [
    reachRange('armElevation', [140, 170]),
    reachRange('armElevation', [40, 75]),
    keepWithin('spineFlexion', [-3, 5]),
  ],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
