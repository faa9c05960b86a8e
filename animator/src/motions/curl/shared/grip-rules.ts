import { keepWithin } from '../../../authoring';

export const UNDERHAND_GRIP = keepWithin('supination', [55, 110]);
export const NEUTRAL_GRIP = keepWithin('supination', [-35, 35]);
export const OVERHAND_GRIP = keepWithin('supination', [-110, -55]);
