import { createRussianTwist } from './shared/russian-twist';
import { holdBetweenPalms } from './shared/two-hand-holds';

export default createRussianTwist(holdBetweenPalms([0.1, -0.31, 0.38], 0.012));
