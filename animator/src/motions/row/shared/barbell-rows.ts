import type { MotionDefinition } from '../../../authoring';

/** The lower back and hamstrings hold the unsupported hip hinge. */
export const BARBELL_ROW = {
  primaryMuscles: ['lats', 'midBack'],
  secondaryMuscles: ['biceps', 'rearDelts', 'lowerBack', 'hamstrings'],
  contacts: ['foot'],
} satisfies Partial<MotionDefinition>;
