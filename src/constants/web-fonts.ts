/** The code points of Inter that a browser loads before the first screen: Latin, punctuation, currencies and signs. */
export const COMMON_RANGES = [
  [0x20, 0x17f],
  [0x2000, 0x206f],
  [0x20a0, 0x20c0],
  [0x2190, 0x2193],
  [0x2212, 0x2212],
  [0x2248, 0x2248],
] as const;

export const ICON_FAMILY = 'Icons';
