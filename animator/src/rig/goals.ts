import type { Landmark } from '../body/landmarks';
import { addSide, type Side } from '../body/sides';
import type { BodyPart } from '../body/volumes';
import { RADIANS_PER_DEGREE } from '../math/scalar';
import { toVector, type Axis, type Triple } from '../math/vector';
import type { Goal } from './pose';
import { getLandmark, getSpheres, measureClearance, type Skeleton } from './skeleton';

/** Straight, but not locked. */
const STRAIGHT_ELBOW = 8;
const STRAIGHT_KNEE = 5;
/** Converts an error in a joint's cosine to about the distance that the limb's end must move. */
const METERS_PER_COSINE = 0.2;

/** Applies to arms that have a target; without `side`, to the straighter of the two. */
export function bendElbows(degrees: number, side?: Side): Goal {
  return { kind: 'joint', subject: side ? addSide(side, 'elbow') : 'elbow', value: degrees };
}

/** Applies to legs that have a target; without `side`, to the straighter of the two. */
export function bendKnees(degrees: number, side?: Side): Goal {
  return { kind: 'joint', subject: side ? addSide(side, 'knee') : 'knee', value: degrees };
}

export function straightenElbows(side?: Side): Goal {
  return bendElbows(STRAIGHT_ELBOW, side);
}

export function straightenKnees(side?: Side): Goal {
  return bendKnees(STRAIGHT_KNEE, side);
}

/** The lowest point of `part` lies at `height`: on the floor by default. */
export function restPart(part: BodyPart, height = 0): Goal {
  return { kind: 'rest', subject: part, value: height };
}

/** `part` touches a sphere, such as a ball. */
export function restOnSphere(part: BodyPart, center: Triple, radius: number): Goal {
  return { kind: 'sphere', subject: part, center, value: radius };
}

/** On `axis`, `landmark` lies at `reference` plus `offset`. */
export function alignLandmark(landmark: Landmark, axis: Axis, reference: Landmark, offset = 0): Goal {
  return { kind: 'position', subject: landmark, axis, reference, value: offset };
}

export function placeLandmark(landmark: Landmark, axis: Axis, coordinate: number): Goal {
  return alignLandmark(landmark, axis, 'origin', coordinate);
}

/** Seen from the side, `landmark` is above the middle of the feet. */
export function keepOverMidFoot(landmark: Landmark = 'centerOfMass', offset = 0): Goal {
  return alignLandmark(landmark, 'z', 'midFoot', offset);
}

/** Identifies what a goal measures, whatever its value. */
export function describeGoal(goal: Goal): string {
  return goal.kind === 'position'
    ? `${goal.subject}.${goal.axis} from ${goal.reference}`
    : `${goal.kind} ${goal.subject}`;
}

/** Signed, in metres. */
export function measureGoalError(goal: Goal, skeleton: Skeleton): number {
  switch (goal.kind) {
    case 'rest':
      return measureClearance(skeleton, goal.subject) - goal.value;
    case 'sphere': {
      const sphereCenter = toVector(goal.center);
      return (
        Math.min(
          ...getSpheres(skeleton, goal.subject).map(({ center, radius }) => center.distanceTo(sphereCenter) - radius),
        ) - goal.value
      );
    }
    case 'position':
      return (
        getLandmark(skeleton, goal.subject)[goal.axis] - getLandmark(skeleton, goal.reference)[goal.axis] - goal.value
      );
    case 'joint': {
      const { left, right } = /knee/i.test(goal.subject) ? skeleton.legs : skeleton.arms;
      const limbs = goal.subject.startsWith('left')
        ? [left]
        : goal.subject.startsWith('right')
          ? [right]
          : [left, right];
      // The cosine keeps a gradient when the target is out of reach, where the angle is stuck at 0.
      const cosine = Math.max(...limbs.map(({ requiredCosine }) => requiredCosine ?? -Infinity));
      return cosine === -Infinity ? 0 : (cosine - Math.cos(goal.value * RADIANS_PER_DEGREE)) * METERS_PER_COSINE;
    }
  }
}
