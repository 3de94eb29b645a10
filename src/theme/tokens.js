const lightColors = {
  background: '#eef3fa',
  surface: '#ffffff',
  surfaceInset: '#e7eef8',
  text: '#102640',
  textSecondary: '#506582',
  primary: '#095ec2',
  onPrimary: '#ffffff',
  accent: '#095ec2',
  accentSoft: '#e1efff',
  accentBorder: '#98c2f5',
  border: '#dce6f2',
  error: '#c50f1f',
  errorSoft: '#fbe9ea',
  warning: '#8a4b0f',
  warningSoft: '#fdf0dc',
  success: '#0e700e',
  successSoft: '#e2f4e2',
  highlight: '#ffe9a3',
  badge: '#c50f1f',
  switchTrack: '#c3d2e5',
  fieldBorder: '#c3d2e5',
  selectedSegment: '#ffffff',
  inverseSurface: '#102640',
  inverseText: '#f1f6fc',
  inverseAccent: '#80bcff',
  backdrop: 'rgba(7, 16, 27, 0.5)',
  tileOverlay: 'rgba(255, 255, 255, 0.35)',
  letterbox: '#000000',
  // Page images are white in both themes, so marks drawn over them do not change either.
  paper: '#ffffff',
  paperHighlight: 'rgba(255, 205, 41, 0.4)',
  paperHighlightActive: 'rgba(255, 128, 0, 0.45)',
};

const darkColors = {
  ...lightColors,
  background: '#07101b',
  surface: '#111e2e',
  surfaceInset: '#192b3f',
  text: '#f1f6fc',
  textSecondary: '#aabfd5',
  primary: '#1866ce',
  accent: '#80bcff',
  accentSoft: '#19395e',
  accentBorder: '#375f88',
  border: '#293c50',
  error: '#ff99a4',
  errorSoft: '#402433',
  warning: '#ffb900',
  warningSoft: '#3d3023',
  success: '#6ccb5f',
  successSoft: '#17351f',
  highlight: '#5c4a12',
  switchTrack: '#375069',
  fieldBorder: '#375069',
  selectedSegment: '#375069',
  inverseSurface: '#293c50',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const colorSchemes = { light: lightColors, dark: darkColors };

export const tileColors = ['#1967ce', '#007e76', '#b75610', '#c13859', '#614fbd', '#336a94'];

export const documentTypeColors = {
  pdf: '#c13859',
  sheet: '#007e76',
  word: '#1967ce',
  slides: '#b75610',
  image: '#614fbd',
  video: '#614fbd',
  richtext: '#336a94',
  text: '#336a94',
  other: '#336a94',
};

/** The foreground and background color names of each tone. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceInset' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  error: { foreground: 'error', background: 'errorSoft' },
};

export const headingFontFamily = 'Manrope_800ExtraBold';
const heading = { fontFamily: headingFontFamily, letterSpacing: -0.45 };

export const typography = {
  title: { ...heading, fontSize: 24, lineHeight: 31 },
  heading: { ...heading, fontSize: 21, lineHeight: 28 },
  subheading: { ...heading, fontSize: 17, lineHeight: 23 },
  barTitle: { ...heading, fontSize: 17, lineHeight: 20 },
  barSubtitle: { fontSize: 12, lineHeight: 15 },
  body: { fontSize: 16, lineHeight: 25 },
  input: { fontSize: 16 },
  row: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  metadata: { fontSize: 12, lineHeight: 16 },
  tab: { fontSize: 11, lineHeight: 14 },
  badge: { fontSize: 9, lineHeight: 12 },
};

// The largest font scale of each variant that has one. Headings are large already, and bars have
// little room. At a scale of 1.6, a subheading must still be larger than a row's title.
export const maxFontScales = {
  title: 1.2,
  heading: 1.3,
  subheading: 1.5,
  barTitle: 1.25,
  barSubtitle: 1.25,
  tab: 1.1,
  badge: 1,
};

export const radii = { mark: 4, pill: 8, control: 14, card: 20, sheet: 24, round: 999 };

export const spacing = { tight: 4, gap: 8, gutter: 12, inset: 14, wide: 20 };

export const sizes = { touchTarget: 44, control: 48, row: 60, tile: 40, header: 56, tabBar: 60 };

export const durations = { short: 135, long: 210 };

export const shadows = { floating: '0 4px 16px rgba(16, 38, 64, 0.16)' };
