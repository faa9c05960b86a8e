import {
  createCycle,
  createMat,
  defineMotion,
  derivePose,
  type Gear,
  keepWithin,
  limitTravel,
  mirrorPose,
  type MotionDefinition,
  type PoseChanges,
  SEATED_ON_FLOOR,
} from '../../../authoring';

const TURNED_LEFT = derivePose(SEATED_ON_FLOOR, {
  pelvis: { pitch: -42 },
  spine: { flexion: 12, twist: 52 },
  neck: { flexion: 16, twist: 12 },
  legs: { target: [0.1, 0, 0.78], heelRaise: -25 },
});

interface HandPositions {
  besideLeftHip: PoseChanges;
  /** High enough for the hands and the load to clear the thighs. */
  centered: PoseChanges;
}

export function createRussianTwist(hands: HandPositions, load: Gear[] = []): MotionDefinition {
  const turnedLeft = derivePose(TURNED_LEFT, hands.besideLeftHip);
  const centered = derivePose(TURNED_LEFT, { spine: { twist: 0 }, neck: { twist: 0 } }, hands.centered);
  return defineMotion({
    timeline: createCycle([turnedLeft, centered, mirrorPose(turnedLeft), centered], 3),
    gear: [createMat(), ...load],
    primaryMuscles: ['obliques'],
    secondaryMuscles: ['abs', 'hipFlexors', 'lowerBack'],
    cameras: [
      { azimuth: 78, elevation: 14 },
      { azimuth: -24, elevation: 30 },
    ],
    contacts: ['pelvis', 'foot'],
    rules: [
      keepWithin('trunkLean', [25, 50]),
      limitTravel('spineTwist', [90, 120]),
      limitTravel('kneeHeight', [0, 0.01]),
    ],
    thumbnail: { pose: 'start', cameraIndex: 1 },
  });
}
