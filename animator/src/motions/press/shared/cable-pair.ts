import { createCableStation, type Gear, type Triple } from '../../../authoring';

/** A station with a handle for each hand; the right pulley mirrors the given left one. */
export function createCablePair([x, y, z]: Triple): Gear[] {
  return [
    createCableStation({ pulley: [x, y, z], attachment: 'handle', side: 'left' }),
    createCableStation({ pulley: [-x, y, z], attachment: 'handle', side: 'right' }),
  ];
}
