import {
  alternateSides,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  PALMS_DOWN,
  placeLandmark,
  straightenElbows,
  SUPINE,
} from '../../authoring';
import { createOffsetMeasure } from '../plank/shared/measures';
import { createSupineMat, HEELS_OFF_FLOOR, STRAIGHT_KNEES } from '../trunk-flexion/shared/supine';

const TILT_ANGLE = 50;

const centered = derivePose(SUPINE, {
  arms: { ...PALMS_DOWN, target: [0.74, 0, -0.42], fingers: [1, 0, 0.1], retraction: 8, elbowDirection: [0, 1, 0] },
  legs: { axes: 'pelvis', flexion: 88, abduction: -2, knee: 5 },
  goals: {
    'arms.x': straightenElbows(),
    'pelvis.x': placeLandmark('shoulder', 'x', 0),
    'pelvis.z': placeLandmark('shoulder', 'z', -0.49),
  },
});

// The spine undoes the turn of the pelvis, so that both shoulders stay on the floor.
const tiltedLeft = derivePose(centered, { pelvis: { twist: TILT_ANGLE }, spine: { twist: -TILT_ANGLE } });

export default defineMotion({
  timeline: alternateSides(createRep(centered, tiltedLeft, { firstPhase: 'eccentric' })),
  gear: [createSupineMat()],
  primaryMuscles: ['obliques'],
  secondaryMuscles: ['abs', 'hipFlexors', 'lowerBack'],
  cameras: [
    { azimuth: 128, elevation: 20 },
    { azimuth: -172, elevation: 36 },
  ],
  contacts: ['pelvis', 'chest', 'head', 'hand'],
  rules: [
    STRAIGHT_KNEES,
    HEELS_OFF_FLOOR,
    keepWithin(createOffsetMeasure('leftShoulder', 'y', 'rightShoulder'), [-0.02, 0.02]),
  ],
});
