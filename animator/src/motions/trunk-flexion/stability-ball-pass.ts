import type { Vector3 } from 'three';
import {
  buildStabilityBall,
  createSequence,
  defineMotion,
  derivePose,
  type Gear,
  getBone,
  getDirection,
  getLandmark,
  offsetPoint,
  placeLandmark,
  reachRange,
  rotateVector,
  type Skeleton,
  STABILITY_BALL_RADIUS,
  SUPINE,
  transformPoint,
} from '../../authoring';
import { createSupineMat, curlTrunk, LOWER_BACK_DOWN, STRAIGHT_KNEES, SUPINE_CAMERAS } from './shared/supine';

/** The palms hold the near half of the ball, which leaves its widest part free for the ankles. */
const PALM_HALF_SPACING = 0.245;
const PALMS_TO_BALL_CENTER = Math.sqrt(STABILITY_BALL_RADIUS ** 2 - PALM_HALF_SPACING ** 2);
const GRIPPING_ABDUCTION = 17;
const ANKLE_TOLERANCE = 0.0002;

const ballInHands = derivePose(SUPINE, {
  arms: { flexion: 254, abduction: 8, elbow: 5, supination: 0, wrist: -22, retraction: 0, hand: 'relaxed' },
  legs: { abduction: 7 },
  goals: {
    'arms.abduction': placeLandmark('leftPalm', 'x', PALM_HALF_SPACING),
    'arms.flexion': placeLandmark('palm', 'y', 0.258),
  },
});

const handover = derivePose(ballInHands, curlTrunk(52), {
  arms: { flexion: 141 },
  legs: { flexion: 178, abduction: GRIPPING_ABDUCTION },
});

const ballInLegs = derivePose(ballInHands, {
  arms: { flexion: 260, wrist: 0 },
  legs: { flexion: 112, abduction: GRIPPING_ABDUCTION },
});

function getCenterInHands(skeleton: Skeleton): Vector3 {
  const palms = getLandmark(skeleton, 'palm');
  return offsetPoint(palms, getDirection(getLandmark(skeleton, 'shoulder'), palms), PALMS_TO_BALL_CENTER);
}

/** The legs carry the ball while the ankles are as far apart as at the handover; otherwise the hands do. */
function createPassedBall(): Gear {
  return ({ peak }) => {
    const shin = getBone(peak, 'shin');
    const offsetFromShin = rotateVector(getCenterInHands(peak).sub(shin.position), shin.rotation.clone().invert());
    const grippingAnkleX = getLandmark(peak, 'leftAnkle').x;
    return {
      getMovingParts: (skeleton) => {
        const isInLegs = getLandmark(skeleton, 'leftAnkle').x > grippingAnkleX - ANKLE_TOLERANCE;
        const position = isInLegs
          ? transformPoint(offsetFromShin, getBone(skeleton, 'shin'))
          : getCenterInHands(skeleton);
        return [{ ...buildStabilityBall(0, 0), position, mass: 1 }];
      },
    };
  };
}

export default defineMotion({
  timeline: createSequence(ballInHands, [
    { to: handover, seconds: 1.3, pauseSeconds: 0.25, breath: 'exhale' },
    { to: ballInLegs, seconds: 1.3, pauseSeconds: 0.15, breath: 'inhale' },
    { to: handover, seconds: 1.3, pauseSeconds: 0.25, breath: 'exhale' },
    { to: ballInHands, seconds: 1.3, pauseSeconds: 0.15, breath: 'inhale' },
  ]),
  gear: [createSupineMat(), createPassedBall()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques', 'hipFlexors', 'quads', 'adductors'],
  cameras: SUPINE_CAMERAS,
  contacts: ['pelvis'],
  rules: [LOWER_BACK_DOWN, STRAIGHT_KNEES, reachRange('spineFlexion', [45, 60])],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
