const dark = {
  page: '#081225',
  card: '#101C33',
  raised: '#1A2741',
  line: '#35435F',
  strong: '#E4EBFA',
  soft: '#BBC6DB',
  faint: '#95A2BB',
  accent: '#79A9FF',
  /** Text on a fill of accent, in, out, transfer, warning or danger. */
  onAccent: '#07182E',
  selection: '#A9C8FF',
  onSelection: '#06152C',
  in: '#45DDB0',
  out: '#FFA39B',
  transfer: '#9CB7FF',
  warning: '#F1C66D',
  danger: '#FF6673',
  scrim: '#020610B8',
  /** The slices of a chart, largest first. */
  slice1: '#79A9FF',
  slice2: '#52D1D8',
  slice3: '#F1C66D',
  slice4: '#C3A2FF',
  slice5: '#FF9EC4',
  slice6: '#A9D977',
};

export type Palette = typeof dark;
/** A colour, named by its role. */
export type Tone = keyof Palette;

const light: Palette = {
  page: '#F4F7FC',
  card: '#FFFFFF',
  raised: '#E8EEF8',
  line: '#CCD5E5',
  strong: '#13213A',
  soft: '#40506B',
  faint: '#5B687E',
  accent: '#135BC7',
  onAccent: '#FFFFFF',
  selection: '#D6E5FF',
  onSelection: '#123B72',
  in: '#007A58',
  out: '#AD423C',
  transfer: '#3559B7',
  warning: '#8A5900',
  danger: '#B42331',
  scrim: '#13213A80',
  slice1: '#135BC7',
  slice2: '#0B8A99',
  slice3: '#B87A00',
  slice4: '#7B4FD0',
  slice5: '#C7447F',
  slice6: '#568A1E',
};

export const palettes = { dark, light };

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { card: 12, hero: 20, round: 999 } as const;

export const size = { target: 48, button: 52, field: 56, well: 44, bar: 8, tabBar: 72, column: 480 } as const;

export const typeface = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' } as const;

export const typeScale = {
  hero: { fontFamily: typeface.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: typeface.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  amount: { fontFamily: typeface.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  section: { fontFamily: typeface.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: typeface.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  bodyBold: { fontFamily: typeface.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  caption: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  captionBold: { fontFamily: typeface.semibold, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  label: { fontFamily: typeface.semibold, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof typeScale;
