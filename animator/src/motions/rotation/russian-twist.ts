import { createRussianTwist } from './shared/russian-twist';
import { holdBetweenPalms } from './shared/two-hand-holds';

export default createRussianTwist({
  besideLeftHip: holdBetweenPalms([0.14, -0.39, 0.31], 0.012),
  centered: holdBetweenPalms([0, -0.24, 0.37], 0.012),
});
