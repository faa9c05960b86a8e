import type { Body } from '../body/bodies';
import { hypot, smoothstep } from '../math/scalar';
import { measureCapsule, measureEllipsoid, smoothMax, smoothMin } from './distance-fields';

const FACES = {
  woman: {
    narrowing: 1.07,
    faceY: 1.664,
    faceWidth: 0.064,
    faceHeight: 0.068,
    jaw: [0.034, 1.64, 0.016, 0.013],
    chin: [0.003, 1.608, 0.077, 0.011],
    browRadius: 0.002,
    noseTip: [0, 1.664, 0.104, 0.007],
    nostrilY: 1.66,
    nostrilRadius: 0.006,
    lowerLipZ: 0.08,
    earHeight: 0.021,
    hairThickness: 0.007,
    crownThickness: 0.003,
  },
  man: {
    narrowing: 1,
    faceY: 1.658,
    faceWidth: 0.062,
    faceHeight: 0.072,
    jaw: [0.044, 1.63, 0.016, 0.013],
    chin: [0.008, 1.599, 0.077, 0.014],
    browRadius: 0.0065,
    noseTip: [0, 1.661, 0.109, 0.008],
    nostrilY: 1.657,
    nostrilRadius: 0.007,
    lowerLipZ: 0.083,
    earHeight: 0.024,
    hairThickness: 0.002,
    crownThickness: 0.009,
  },
} as const;

/** Height above the hairline. */
export function measureHairDepth(body: Body, x: number, y: number, z: number): number {
  const foreheadRise = body.name === 'woman' ? 0.05 - x * x * 3 : 0.048;
  const sideburn = 0.022 * Math.exp(-(((z - 0.027) / 0.011) ** 2));
  return y - (1.635 + 0.075 * smoothstep(-0.05, 0, z) + foreheadRise * smoothstep(0.03, 0.068, z) - sideburn);
}

export function measureHead(body: Body, lateral: number, y: number, z: number): number {
  const face = FACES[body.name];
  const x = lateral * face.narrowing;
  const skull = measureEllipsoid(x, y - 1.715, z - 0.002, 0.074, 0.082, 0.096);
  const midface = measureEllipsoid(x, y - face.faceY, z - 0.036, face.faceWidth, face.faceHeight, 0.062);
  const jaw = measureCapsule(x, y, z, face.jaw, face.chin);
  const cheekbone = measureEllipsoid(x - 0.038, y - 1.667, z - 0.064, 0.018, 0.017, 0.02);
  const brow = measureCapsule(x, y, z, [0.008, 1.712, 0.087, face.browRadius], [0.041, 1.713, 0.071, face.browRadius]);
  const eyeSocket = measureEllipsoid(x - 0.031, y - 1.694, z - 0.102, 0.019, 0.009, 0.015);
  const eyeball = measureEllipsoid(x - 0.031, y - 1.693, z - 0.073, 0.017, 0.011, 0.0135);
  const nose = measureCapsule(x, y, z, [0, 1.697, 0.089, 0.005], face.noseTip);
  const nostril = hypot(x - 0.01, y - face.nostrilY, z - 0.097) - face.nostrilRadius;
  const upperLip = measureEllipsoid(x, y - 1.637, z - 0.084, 0.026, 0.005, 0.013);
  const lowerLip = measureEllipsoid(x, y - 1.627, z - face.lowerLipZ, 0.022, 0.0055, 0.013);
  const ear = measureEllipsoid(x - 0.073 + z * 0.35, y - 1.682, z + 0.002, 0.007, face.earHeight, 0.014);
  const earHollow = measureEllipsoid(x - 0.081, y - 1.68, z - 0.001, 0.006, 0.015, 0.009);

  let distance = smoothMin(skull, midface, 0.016);
  distance = smoothMin(distance, jaw, 0.022);
  distance = smoothMin(distance, cheekbone, 0.016);
  distance = smoothMin(distance, brow, 0.014);
  distance = smoothMax(distance, -eyeSocket, 0.013);
  distance = smoothMin(distance, eyeball, 0.003);
  distance = smoothMin(distance, nose, 0.01);
  distance = smoothMin(distance, nostril, 0.006);
  distance = smoothMin(distance, upperLip, 0.005);
  distance = smoothMin(distance, lowerLip, 0.004);
  distance = smoothMin(distance, smoothMax(ear, -earHollow, 0.003), 0.005);
  const hairThickness = face.hairThickness + face.crownThickness * smoothstep(1.72, 1.78, y);
  distance -= smoothstep(-0.002, 0.012, measureHairDepth(body, x, y, z)) * hairThickness;
  if (body.name === 'man') return distance;
  // The bun sits high, so that it clears the floor and benches when she lies on her back.
  return smoothMin(distance, measureEllipsoid(x, y - 1.797, z + 0.066, 0.044, 0.038, 0.04), 0.012);
}
