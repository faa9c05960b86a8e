import { createHold, createMat, defineMotion, derivePose, restPart } from '../../authoring';
import { SIDE_PLANK } from './shared/poses';
import { REACHES_STRAIGHT_BODY } from './shared/rules';

const hipDown = derivePose(SIDE_PLANK, {
  spine: { sideBend: 20 },
  leftLeg: { abduction: 6 },
  rightLeg: { abduction: -11 },
  goals: { 'spine.sideBend': restPart('pelvis') },
});

export default defineMotion({
  timeline: createHold(hipDown, SIDE_PLANK),
  gear: [createMat()],
  primaryMuscles: ['obliques'],
  secondaryMuscles: ['abs', 'rightAbductors', 'rightSideDelts'],
  cameras: [
    { azimuth: 4, elevation: 8 },
    { azimuth: -38, elevation: 20 },
  ],
  contacts: ['rightFoot', 'rightElbow'],
  rules: [REACHES_STRAIGHT_BODY],
});
