import type { MuscleName } from '../body/muscles';

/**
 * The 2D space of an outline. `front`, `back` and `deltoid` are planar: x and y in centimetres. `trunk`, `arm` and
 * `leg` are cylindrical: degrees (0 in front, 90 outside) and centimetres along the axis.
 */
export type Chart = 'front' | 'back' | 'deltoid' | 'trunk' | 'arm' | 'leg';

export interface MuscleOutline {
  /** Absent for a shape that is never highlighted. */
  muscle?: MuscleName;
  chart: Chart;
  /** Height of the relief, in millimetres. */
  relief: number;
  /** Distance from the border at which the relief reaches its height, in millimetres. */
  bevel: number;
  /** Where the fibres converge. Absent for bone, which has neither fibres nor a border line. */
  fiberFocus?: [number, number];
  /** Interleaved chart coordinates. */
  points: number[];
}

const DELTOID_POINTS = [
  11.5, 147.5, 16, 148.5, 19, 153, 30, 152, 40, 136.5, 32.5, 129, 24, 133, 17.5, 138.8, 13.5, 144,
];

/** Earlier outlines lie on top of later ones. */
// prettier-ignore
export const MUSCLE_OUTLINES: MuscleOutline[] = [
  { muscle: 'frontDelts', chart: 'deltoid', relief: 6, bevel: 20, fiberFocus: [33, 133], points: DELTOID_POINTS },
  { muscle: 'sideDelts', chart: 'deltoid', relief: 6, bevel: 20, fiberFocus: [33, 133], points: DELTOID_POINTS },
  { muscle: 'rearDelts', chart: 'deltoid', relief: 6, bevel: 20, fiberFocus: [33, 133], points: DELTOID_POINTS },
  { muscle: 'chest', chart: 'front', relief: 15, bevel: 24, fiberFocus: [27, 139],
    points: [0.3, 146, 0.3, 138, 0.3, 129.5, 4, 127.6, 11, 127, 15.5, 130.5, 19, 135.5, 23, 138, 18, 146, 11, 147.2,
      4, 146.4] },
  { muscle: 'neck', chart: 'front', relief: 5, bevel: 9, fiberFocus: [-3, 140],
    points: [0.6, 147.6, 3.6, 148, 4.6, 153, 7.5, 160, 6, 163, 3.8, 158, 2, 153] },
  { muscle: 'abs', chart: 'front', relief: 7, bevel: 11, fiberFocus: [4, 300],
    points: [0.3, 128.5, 0.3, 124, 0.3, 121.4, 4, 121, 7.9, 120, 8.2, 124, 8.2, 128.5] },
  { muscle: 'abs', chart: 'front', relief: 8, bevel: 11, fiberFocus: [4, 300],
    points: [0.3, 121, 0.3, 118, 0.3, 114.9, 4, 114.7, 7.5, 114.3, 7.8, 117, 7.9, 119.7, 4, 120.7] },
  { muscle: 'abs', chart: 'front', relief: 8, bevel: 11, fiberFocus: [4, 300],
    points: [0.3, 114.5, 0.3, 111, 0.4, 108.3, 4, 108.2, 7.1, 108.4, 7.4, 111, 7.5, 114, 4, 114.3] },
  { muscle: 'abs', chart: 'front', relief: 7, bevel: 14, fiberFocus: [0, 50],
    points: [0.4, 107.8, 0.3, 100, 0.3, 91, 3, 91, 5.8, 99, 7.1, 108, 4, 107.8] },
  { muscle: 'traps', chart: 'back', relief: 8, bevel: 20, fiberFocus: [24, 149],
    points: [0.3, 165, 0.3, 152, 0.3, 143.5, 5, 143, 10, 143, 17, 146, 18, 151, 9, 157, 4.5, 160, 3.5, 165] },
  { muscle: 'midBack', chart: 'back', relief: 7, bevel: 20, fiberFocus: [24, 149],
    points: [0.3, 144, 0.3, 132, 0.3, 119, 3.5, 123.5, 8, 133, 10.5, 143.5, 5, 144] },
  { muscle: 'rotatorCuff', chart: 'back', relief: 7, bevel: 16, fiberFocus: [24, 143],
    points: [7, 143, 17, 146, 21, 140, 15, 136.3, 8, 133.5] },
  { muscle: 'lats', chart: 'back', relief: 8, bevel: 13, fiberFocus: [26, 140],
    points: [8, 133.5, 15, 136.3, 21, 140, 21, 135.5, 16, 131.5, 10.5, 130.5] },
  { muscle: 'lats', chart: 'trunk', relief: 9, bevel: 28, fiberFocus: [85, 142],
    points: [178, 134, 178, 122, 168, 115, 152, 107, 132, 104, 116, 110, 99, 120, 90, 130, 92, 138, 130, 137] },
  { muscle: 'lowerBack', chart: 'back', relief: 8, bevel: 18, fiberFocus: [3, 0],
    points: [0.3, 125, 0.3, 110, 0.3, 100, 3.5, 101, 7.5, 105, 7.5, 115, 6, 125] },
  { muscle: 'serratus', chart: 'trunk', relief: 4, bevel: 9, fiberFocus: [150, 142],
    points: [50, 127.5, 62, 125, 100, 130, 100, 135, 70, 132] },
  { muscle: 'serratus', chart: 'trunk', relief: 4, bevel: 9, fiberFocus: [150, 138],
    points: [51, 123.6, 64, 121.5, 104, 126.5, 100, 131, 66, 126] },
  { muscle: 'serratus', chart: 'trunk', relief: 4, bevel: 9, fiberFocus: [150, 134],
    points: [58, 119.8, 70, 118, 108, 123, 104, 127, 68, 122.5] },
  { muscle: 'obliques', chart: 'trunk', relief: 6, bevel: 16, fiberFocus: [-160, 40],
    points: [35, 127, 35, 116, 33, 107, 29, 98.5, 45, 99.5, 75, 103.5, 110, 104.5, 135, 105, 120, 122, 70, 129] },
  { muscle: 'glutes', chart: 'back', relief: 12, bevel: 38, fiberFocus: [34, 74],
    points: [-5, 101, -5, 90, -4, 84, 7, 83, 15, 83.5, 19, 88, 16, 96, 11, 102, 5, 102] },
  { muscle: 'abductors', chart: 'leg', relief: 5, bevel: 20, fiberFocus: [90, 16],
    points: [42, -8, 90, -10, 140, -9, 140, 3, 95, 5, 72, 14, 52, 8] },
  { muscle: 'biceps', chart: 'arm', relief: 12, bevel: 24, fiberFocus: [-8, 44],
    points: [-52, 7, -58, 17, -42, 26, -12, 31, 18, 27, 42, 20, 42, 8, 0, 5] },
  { muscle: 'forearms', chart: 'arm', relief: 7, bevel: 15, fiberFocus: [0, 70],
    points: [78, 20, 46, 24, 8, 30, -16, 36, -12, 45, 2, 53, 22, 46, 42, 36, 74, 28] },
  { muscle: 'triceps', chart: 'arm', relief: 9, bevel: 18, fiberFocus: [175, 42],
    points: [82, 8, 84, 18, 108, 26.5, 146, 26, 174, 19, 176, 5, 130, 4] },
  { muscle: 'triceps', chart: 'arm', relief: 10, bevel: 20, fiberFocus: [185, 42],
    points: [176, 3, 176, 17, 196, 23, 218, 28, 256, 24, 280, 15, 270, 5] },
  { muscle: 'brachialis', chart: 'arm', relief: 4, bevel: 10, fiberFocus: [50, 50],
    points: [40, 12, 84, 12, 96, 22, 60, 28, 20, 29] },
  { muscle: 'brachialis', chart: 'arm', relief: 3, bevel: 10, fiberFocus: [-60, 50],
    points: [-80, 10, -50, 10, -25, 30, -65, 28, -100, 24] },
  { muscle: 'forearms', chart: 'arm', relief: 5, bevel: 11, fiberFocus: [50, 75],
    points: [88, 25, 42, 33, 22, 46, 32, 53, 60, 50, 82, 39, 98, 30] },
  { muscle: 'forearms', chart: 'arm', relief: 4, bevel: 10, fiberFocus: [100, 80],
    points: [100, 29, 82, 39, 64, 52, 104, 54, 126, 42, 128, 32] },
  { muscle: 'forearms', chart: 'arm', relief: 4, bevel: 10, fiberFocus: [150, 80],
    points: [128, 30, 126, 42, 112, 54, 156, 53, 176, 42, 166, 32] },
  { muscle: 'forearms', chart: 'arm', relief: 5, bevel: 14, fiberFocus: [-60, 80],
    points: [-95, 28.5, -45, 31, -14, 38, -12, 48, -45, 54, -80, 52, -98, 40] },
  { muscle: 'forearms', chart: 'arm', relief: 5, bevel: 14, fiberFocus: [-130, 80],
    points: [-98, 28.5, -98, 40, -84, 53, -140, 54, -176, 44, -164, 32] },
  { muscle: 'hipFlexors', chart: 'leg', relief: 3, bevel: 14, fiberFocus: [-30, 30],
    points: [46, -9, 46, -1, 22, 3, -4, 8, -30, 13, -42, 5, -12, -7] },
  // Sartorius
  { chart: 'leg', relief: 3, bevel: 9, fiberFocus: [-300, 90],
    points: [34, -6, 18, -5, -14, 7, -52, 19, -86, 31, -108, 41, -84, 50, -88, 41, -70, 30, -36, 18, 2, 6] },
  { muscle: 'quads', chart: 'leg', relief: 10, bevel: 24, fiberFocus: [4, 62],
    points: [26, -2, -4, 5, -24, 16, -20, 27, -4, 36, 12, 35.5, 30, 26, 40, 14, 42, 3] },
  { muscle: 'quads', chart: 'leg', relief: 12, bevel: 22, fiberFocus: [25, 50],
    points: [-28, 16, -62, 22, -88, 34, -76, 41.5, -40, 42, -16, 38, -6, 32] },
  { muscle: 'quads', chart: 'leg', relief: 10, bevel: 26, fiberFocus: [-10, 56],
    points: [44, 5, 30, 20, 14, 34, 28, 39.5, 58, 40, 94, 34, 112, 22, 106, 9, 76, 5] },
  // Patella
  { chart: 'leg', relief: 5, bevel: 13,
    points: [-22, 41, 0, 39.6, 22, 41, 22, 45, 0, 48, -22, 45] },
  { muscle: 'hamstrings', chart: 'leg', relief: 9, bevel: 22, fiberFocus: [150, 90],
    points: [122, 9, 116, 24, 112, 36, 118, 46, 142, 41, 174, 31, 180, 18, 178, 8] },
  { muscle: 'hamstrings', chart: 'leg', relief: 9, bevel: 22, fiberFocus: [215, 90],
    points: [180, 8, 181, 20, 182, 32, 208, 41, 238, 47, 248, 36, 236, 22, 226, 9] },
  { muscle: 'adductors', chart: 'leg', relief: 5, bevel: 20, fiberFocus: [-80, -20],
    points: [5, 0, -40, 2, -90, 6, -136, 9, -124, 24, -108, 38, -70, 28] },
  { muscle: 'calves', chart: 'leg', relief: 11, bevel: 20, fiberFocus: [190, 100],
    points: [182, 46, 181, 55, 183, 63, 208, 68, 246, 64, 264, 56, 240, 47, 208, 43] },
  { muscle: 'calves', chart: 'leg', relief: 9, bevel: 20, fiberFocus: [170, 100],
    points: [178, 46, 179, 55, 177, 62, 152, 65, 120, 61, 110, 53, 128, 46, 154, 43] },
  { muscle: 'tibialis', chart: 'leg', relief: 4, bevel: 12, fiberFocus: [5, 110],
    points: [14, 50, 2, 58, -2, 70, 0, 80, 22, 76, 48, 63, 54, 52, 36, 48] },
  // Peroneus
  { chart: 'leg', relief: 3, bevel: 10, fiberFocus: [90, 110],
    points: [60, 49, 50, 63, 42, 77, 84, 80, 100, 66, 106, 51] },
  { muscle: 'calves', chart: 'leg', relief: 4, bevel: 12, fiberFocus: [180, 95],
    points: [104, 54, 98, 68, 110, 79, 156, 77, 170, 62] },
  { muscle: 'calves', chart: 'leg', relief: 4, bevel: 12, fiberFocus: [180, 95],
    points: [284, 54, 288, 68, 258, 79, 204, 77, 190, 62] },
];
