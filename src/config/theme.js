export const colors = {
  background: '#F5F7FA',
  card: '#FFFFFF',
  border: '#E1E6F0',
  track: '#E1E6F0',
  text: '#1F2440',
  textSecondary: '#5B6478',
  textOnFill: '#FFFFFF',
  trackOnFill: 'rgba(255, 255, 255, 0.35)',
  star: '#FFB800',
  starEmpty: '#D3D9E6',
  spokenWord: '#FFE27A',
  timelineAxis: '#B8C1D9',
  scrim: 'rgba(31, 36, 64, 0.55)',
  sky: '#ACDFFA',
  skyLight: '#E3F5FE',
  hillFar: '#BFE9C8',
  hillNear: '#93D9A3',
  foliage: '#5FBF7A',
  trunk: '#B98556',
  halo: 'rgba(255, 255, 255, 0.75)',
};

/**
 * `fill` takes white text. `edge` is the bottom edge of a filled control and the text on `tint`.
 */
export const palettes = {
  blue: {
    fill: '#0277BD',
    edge: '#015C94',
    tint: '#DDF1FD',
    gradientStart: '#2FA3E8',
  },
  teal: {
    fill: '#0B7F6E',
    edge: '#075F52',
    tint: '#D6F5EC',
    gradientStart: '#23A892',
  },
  orange: {
    fill: '#C2500F',
    edge: '#963C08',
    tint: '#FFE8D6',
    gradientStart: '#EE7A2C',
  },
  purple: {
    fill: '#6250C8',
    edge: '#48399E',
    tint: '#E9E4FD',
    gradientStart: '#8877E8',
  },
  correct: { fill: '#1E7F37', edge: '#155F28', tint: '#DDF6E0' },
  incorrect: { fill: '#C62F3B', edge: '#98202A', tint: '#FFE3E3' },
  gold: { fill: '#946200', edge: '#734C00', tint: '#FFF3CF' },
  neutral: { fill: '#5B6478', edge: '#454D60', tint: '#ECEFF5' },
};

export const rolePalettes = {
  subject: palettes.blue,
  auxiliary: palettes.purple,
  verb: palettes.orange,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, md: 14, lg: 20, xl: 28, pill: 999 };

export const sizes = {
  touchTarget: 48,
  button: 56,
  edge: 4,
  border: 2,
  contentMaxWidth: 640,
  wideLayoutMinWidth: 900,
  wideContentMaxWidth: 1080,
};

// Each weight is its own family: Android ignores a bundled font when fontWeight is set.
export const fonts = {
  regular: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
};

export const MAX_FONT_SCALE = 2;

/** The variants that are large already, or do not scroll, scale less than MAX_FONT_SCALE. */
export const VARIANT_MAX_FONT_SCALES = {
  display: 1.3,
  title: 1.5,
  screenTitle: 1.3,
  screenSubtitle: 1.2,
  prompt: 1.6,
};

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 31 },
  screenTitle: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 28 },
  screenSubtitle: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 23 },
  heading: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26 },
  prompt: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 34 },
  sentence: { fontFamily: fonts.regular, fontSize: 20, lineHeight: 28 },
  body: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 26 },
  label: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24 },
  detail: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
};

/** Centres content and limits its line length on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.contentMaxWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
};
