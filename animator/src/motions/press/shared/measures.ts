import { getLandmark, measureClearance } from '../../../authoring';
import { addSide } from '../../../body/sides';
import type { Measure } from '../../../checks/measures';

export const HAND_SPACING: Measure = {
  name: 'handSpacing',
  unit: 'm',
  evaluate: (skeleton) => getLandmark(skeleton, 'leftGrip').distanceTo(getLandmark(skeleton, 'rightGrip')),
};

export const ELBOW_CLEARANCE: Measure = {
  name: 'elbowClearance',
  unit: 'm',
  evaluate: (skeleton, side) => measureClearance(skeleton, addSide(side, 'elbow')),
};

export const SHOULDER_ABOVE_ELBOW: Measure = {
  name: 'shoulderAboveElbow',
  unit: 'm',
  evaluate: (skeleton, side) =>
    getLandmark(skeleton, addSide(side, 'shoulder')).y - getLandmark(skeleton, addSide(side, 'elbow')).y,
};
