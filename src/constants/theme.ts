export const colors = {
  page: '#08090C',
  card: '#13151B',
  raised: '#1C1F28',
  sunken: '#0E1015',
  hairline: 'rgba(255,255,255,0.06)',
  outline: 'rgba(255,255,255,0.14)',
  scrim: 'rgba(8,9,12,0.72)',
  clear: 'rgba(8,9,12,0)',
  text: '#F6F7FB',
  soft: 'rgba(246,247,251,0.62)',
  dim: 'rgba(246,247,251,0.52)',
  accent: '#4DA3FF',
  deep: '#1C5FC4',
  onAccent: '#04101F',
  good: '#67E8B6',
  bad: '#FF7A8E',
  caution: '#F2BD98',
  heart: '#FF5D7A',
} as const;

export type Ink = 'text' | 'soft' | 'dim' | 'onAccent' | Tone;

/** Fills at 14%, each to carry text of the colour of the same name. */
export const tints = {
  accent: 'rgba(77,163,255,0.14)',
  good: 'rgba(103,232,182,0.14)',
  bad: 'rgba(255,122,142,0.14)',
  caution: 'rgba(242,189,152,0.14)',
  soft: 'rgba(255,255,255,0.06)',
} as const;

export type Tone = keyof typeof tints;

export const space = {
  xs: 4,
  sm: 8,
  row: 12,
  md: 16,
  gutter: 18,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const radii = { lead: 24, shelf: 18, row: 16, input: 12, pill: 999 } as const;

export const TOUCH = 44;
export const DOCK_HEIGHT = 64;

/** The native projects embed both families; Chinese falls to the system font. */
export const fonts = { words: 'Manrope', figures: 'JetBrains Mono' } as const;

/** The surface of every card and row. */
export const panel = {
  backgroundColor: colors.card,
  borderColor: colors.hairline,
  borderWidth: 1,
  borderRadius: radii.row,
} as const;
