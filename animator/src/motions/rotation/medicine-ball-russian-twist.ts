import { createMedicineBall, MEDICINE_BALL_RADIUS } from '../../authoring';
import { createRussianTwist } from './shared/russian-twist';
import { holdBetweenPalms } from './shared/two-hand-holds';

export default createRussianTwist(holdBetweenPalms([0.12, -0.24, 0.34], MEDICINE_BALL_RADIUS), [createMedicineBall()]);
