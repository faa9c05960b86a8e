import type { MuscleSelection } from '../body/muscles';
import type { BodyPart } from '../body/volumes';
import type { Family } from '../checks/family-rules';
import type { MeasureName } from '../checks/measures';
import type { Rule } from '../checks/rules';
import type { Gear } from '../gear/gear';
import type { Timeline } from './timelines';

/** Degrees. Azimuth 0 looks at the front of the standing figure, 90 at its left side, 180 at its back. */
export interface CameraAngle {
  azimuth: number;
  elevation: number;
}

/** The default export of each file under `motions/<family>/`. */
export interface MotionDefinition {
  timeline: Timeline;
  gear?: Gear[];
  /** Drawn in red. A camera must see the first. */
  primaryMuscles: [MuscleSelection, ...MuscleSelection[]];
  /** Drawn in a lighter red. */
  secondaryMuscles?: MuscleSelection[];
  /** The first shows the woman and the second the man. */
  cameras: [CameraAngle, CameraAngle];
  /** The parts that touch the floor or gear throughout, flights excepted. `foot` requires both feet. */
  contacts: BodyPart[];
  /** Feet, knees, elbows or hands that are meant to slide on the floor. */
  slidingParts?: BodyPart[];
  /** Momentum carries the body, as in a swing or a jump, so it need not be in static balance. */
  isBallistic?: boolean;
  /** Added to the family's rules. */
  rules?: Rule[];
  /** For each measure whose family rule `rules` replaces, the reason why this exercise differs. */
  ruleExceptions?: Partial<Record<MeasureName, string>>;
  /** Default: the peak, from the camera that shows more of the primary muscles. */
  thumbnail?: { pose?: 'start' | 'middle' | 'peak'; cameraIndex?: 0 | 1 };
}

export interface Motion extends MotionDefinition {
  id: string;
  family: Family;
}

export function defineMotion(definition: MotionDefinition): MotionDefinition {
  return definition;
}
