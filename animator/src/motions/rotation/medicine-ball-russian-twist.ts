import { createMedicineBall, MEDICINE_BALL_RADIUS } from '../../authoring';
import { createRussianTwist } from './shared/russian-twist';
import { holdBetweenPalms } from './shared/two-hand-holds';

export default createRussianTwist(
  {
    besideLeftHip: holdBetweenPalms([0.17, -0.33, 0.32], MEDICINE_BALL_RADIUS),
    centered: holdBetweenPalms([0, -0.2, 0.33], MEDICINE_BALL_RADIUS),
  },
  [createMedicineBall()],
);
