import { bendKnees, createSeated, derivePose } from '../../../authoring';

/** Upright on `createLowRowMachine()`, with the feet on its plates and the knees slightly bent. */
export const LOW_ROW_POSTURE = derivePose(createSeated({ recline: -3 }), {
  legs: { target: [0.17, 0.42, 0.93], slope: 62, toeOut: 4 },
  goals: { 'legs.z': bendKnees(36) },
});
