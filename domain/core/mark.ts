/** Hairpin's mark: one stroke through a hairpin bend, in a square box. */
export const MARK = {
  box: 96,
  stroke: 11,
  path: 'M15 66L52.5 21.5A17 17 0 0 1 78.5 43.4L58 67.7C53 73.7 56 81 64 81',
} as const;
