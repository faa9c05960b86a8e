import { Quaternion } from 'three';
import {
  bendElbows,
  createRep,
  derivePose,
  getDirection,
  offsetPoint,
  rotateVector,
  toVector,
  transformPoint,
  type Goals,
  type Pose,
  type Timeline,
  type Triple,
} from '../../../authoring';
import { findLeverPivot } from '../../../gear/machines/arm-lever-machines';
import { lerp } from '../../../math/scalar';

/** One end of a lever's travel. */
interface LeverEndpoint {
  /** The left grip, relative to the midpoint of the shoulders. */
  target: Triple;
  elbowDirection: Triple;
  retraction: number;
  goals?: Goals;
}

interface LeverRepOptions {
  /** Signed as in `findLeverPivot`. The machine takes the same value. */
  leverRadius: number;
  /** The direction of the handle at `start`; it turns with the lever. */
  thumb: Triple;
  start: LeverEndpoint;
  end: LeverEndpoint;
}

const VIA_WEIGHTS = [0.25, 0.5, 0.75];

export const EXTENDED_ARMS: Goals = { 'arms.reach': bendElbows(14) };

/** A rep that starts with the effort, in which the hands follow the arc of a lever that turns about X. */
export function createLeverRep(posture: Pose, { leverRadius, thumb, start, end }: LeverRepOptions): Timeline {
  const pivot = findLeverPivot(start.target, end.target, leverRadius);
  const fullRotation = new Quaternion().setFromUnitVectors(
    getDirection(pivot, start.target),
    getDirection(pivot, end.target),
  );
  const createLeverPose = (weight: number, goals?: Goals): Pose => {
    const rotation = new Quaternion().slerp(fullRotation, weight);
    return derivePose(posture, {
      arms: {
        anchor: 'shoulder',
        target: transformPoint(offsetPoint(start.target, pivot, -1), { position: pivot, rotation }).toArray(),
        thumb: rotateVector(thumb, rotation).toArray(),
        hand: 'grip',
        elbowDirection: toVector(start.elbowDirection).lerp(toVector(end.elbowDirection), weight).toArray(),
        retraction: lerp(start.retraction, end.retraction, weight),
      },
      goals,
    });
  };
  return createRep(createLeverPose(0, start.goals), createLeverPose(1, end.goals), {
    firstPhase: 'concentric',
    via: VIA_WEIGHTS.map((weight) => createLeverPose(weight)),
  });
}
