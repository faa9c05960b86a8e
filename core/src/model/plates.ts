import type { WeightUnit } from './weight';

export const BAR_WEIGHTS: Record<WeightUnit, number[]> = { kg: [20, 15, 10, 7.5, 0], lb: [45, 35, 25, 15, 0] };
export const PLATE_WEIGHTS: Record<WeightUnit, number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 2, 1.25, 1, 0.5],
  lb: [55, 45, 35, 25, 10, 5, 2.5, 1.25],
};

/** The bar and the plate sizes at hand. Every size is taken to be available in any number. */
export interface BarSetup {
  barWeight: number;
  plateWeights: number[];
}

export const DEFAULT_BAR_SETUPS: Record<WeightUnit, BarSetup> = {
  kg: { barWeight: 20, plateWeights: [25, 20, 15, 10, 5, 2.5, 1.25] },
  lb: { barWeight: 45, plateWeights: [45, 35, 25, 10, 5, 2.5] },
};

export interface BarLoad {
  /** Heaviest first. */
  platesPerSide: number[];
  totalWeight: number;
}

// Every plate weighs a whole number of quarters.
const STEPS_PER_UNIT = 4;

/**
 * Returns the heaviest load that does not exceed `targetWeight`, with the fewest plates; the empty bar if none does.
 * Taking the heaviest plate first is not enough: with plates of 25 and 15, it would miss 30 per side.
 */
export function loadBar(targetWeight: number, { barWeight, plateWeights }: BarSetup): BarLoad {
  const maxStepCount = Math.floor(((targetWeight - barWeight) / 2) * STEPS_PER_UNIT);
  const heaviestFirst = [...plateWeights].sort((left, right) => right - left);
  const platesByStepCount: (number[] | undefined)[] = [[]];
  let platesPerSide: number[] = [];
  for (let stepCount = 1; stepCount <= maxStepCount; stepCount += 1) {
    for (const plate of heaviestFirst) {
      const otherPlates = platesByStepCount[stepCount - plate * STEPS_PER_UNIT];
      if (!otherPlates || otherPlates.length + 1 >= (platesByStepCount[stepCount]?.length ?? Infinity)) continue;
      platesPerSide = platesByStepCount[stepCount] = [plate, ...otherPlates];
    }
  }
  return { platesPerSide, totalWeight: platesPerSide.reduce((total, plate) => total + 2 * plate, barWeight) };
}
