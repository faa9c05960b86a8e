/**
 * Both bodies are modelled at one hip height, so that a motion's coordinates and gear fit both.
 * The difference in stature is applied by the camera, through `displayScale`.
 */
export interface Body {
  name: 'woman' | 'man';
  displayScale: number;
  /** In kilograms. */
  mass: number;
  shoulderHalfWidth: number;
  hipHalfWidth: number;
  upperArmLength: number;
  forearmLength: number;
  thighLength: number;
  shinLength: number;
  /** How far the sculpted head is lowered onto the neck. */
  headDrop: number;
}

export const WOMAN: Body = {
  name: 'woman',
  displayScale: 0.955,
  mass: 64,
  shoulderHalfWidth: 0.16,
  hipHalfWidth: 0.092,
  upperArmLength: 0.291,
  forearmLength: 0.249,
  thighLength: 0.442,
  shinLength: 0.413,
  headDrop: 0.038,
};

export const MAN: Body = {
  name: 'man',
  displayScale: 1,
  mass: 80,
  shoulderHalfWidth: 0.187,
  hipHalfWidth: 0.086,
  upperArmLength: 0.3,
  forearmLength: 0.26,
  thighLength: 0.435,
  shinLength: 0.42,
  headDrop: 0.026,
};
