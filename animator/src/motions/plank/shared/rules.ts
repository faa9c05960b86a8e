import { keepWithin, reachRange, type Rule } from '../../../authoring';
import { createBodyBendMeasure, createOffsetMeasure } from './measures';

export const REACHES_STRAIGHT_BODY: Rule = reachRange(createBodyBendMeasure(), [0, 7]);
export const LEVEL_HIPS: Rule = keepWithin(createOffsetMeasure('leftHip', 'y', 'rightHip'), [-0.02, 0.02]);
export const SHOULDERS_OVER_WRISTS: Rule = keepWithin(createOffsetMeasure('shoulder', 'z', 'wrist'), [-0.06, 0.06]);
