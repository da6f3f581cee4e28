export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { field: 10, button: 12, card: 16, sheet: 24, pill: 999 };

export const MIN_TARGET_SIZE = 44;

/** A title with more characters, such as a long home label, uses a smaller size. */
export const LONG_TITLE_LENGTH = 32;

// Android ignores fontWeight on a bundled font, so each weight is a separate family.
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

export const typography = {
  display: {
    fontFamily: fonts.extrabold,
    fontSize: 38,
    lineHeight: 46,
    letterSpacing: -1,
  },
  largeTitle: {
    fontFamily: fonts.extrabold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: fonts.extrabold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.1,
  },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};

const commonColors = {
  button: '#0369a1',
  onButton: '#ffffff',
  switchOff: '#8391a7',
  dangerButton: '#b91c1c',
  onInverse: '#f8fafc',
  inverseLink: '#7dd3fc',
  inverseDanger: '#fca5a5',
  inverseSuccess: '#86efac',
  onSky: '#ffffff',
  onSkySecondary: '#e0f2fe',
  skyControl: 'rgba(255, 255, 255, 0.18)',
  sun: '#fde047',
  logoAccent: '#7dd3fc',
  liveDot: '#4ade80',
  staleDot: '#fbbf24',
  goodFill: '#15803d',
  marginalFill: '#d97706',
  waitFill: '#475569',
  gradients: {
    day: ['#075985', '#0284c7', '#38bdf8'],
    night: ['#0b1220', '#172554'],
    card: ['#075985', '#0284c7'],
  },
};

const seriesColors = {
  solar: '#f59e0b',
  battery: '#059669',
  scheme: '#0ea5e9',
  grid: '#94a3b8',
  surplus: '#8b5cf6',
};

export const lightTheme = {
  isDark: false,
  colors: {
    ...commonColors,
    page: '#f8fafc',
    card: '#ffffff',
    hover: '#f8fafc',
    border: '#e2e8f0',
    borderStrong: '#cbd5e1',
    track: '#eef2f7',
    selectedTrack: '#ffffff',
    text: '#1e293b',
    textSecondary: '#64748b',
    textOnTrack: '#475569',
    link: '#0369a1',
    tint: '#e0f2fe',
    danger: '#b91c1c',
    focusRing: '#0284c7',
    scrim: 'rgba(15, 23, 42, 0.45)',
    inverse: '#0f172a',
    good: '#15803d',
    marginal: '#b45309',
    wait: '#475569',
    series: {
      ...seriesColors,
      pending: '#7dd3fc',
      pendingBackground: '#e0f2fe',
    },
    tones: {
      info: { background: '#e0f2fe', text: '#075985', accent: '#0369a1' },
      success: { background: '#dcfce7', text: '#166534', accent: '#059669' },
      warning: { background: '#fef3c7', text: '#92400e', accent: '#d97706' },
      danger: { background: '#fee2e2', text: '#b91c1c', accent: '#dc2626' },
      neutral: { background: '#e2e8f0', text: '#334155', accent: '#475569' },
    },
  },
  shadows: {
    thumb: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.18)' },
    raised: { boxShadow: '0 8px 20px rgba(15, 23, 42, 0.1)' },
    floating: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.28)' },
  },
};

export const darkTheme = {
  isDark: true,
  colors: {
    ...commonColors,
    page: '#0b1220',
    card: '#151e2e',
    hover: '#1b2638',
    border: '#253044',
    borderStrong: '#3b4a63',
    track: '#1f2a3d',
    selectedTrack: '#3b4a63',
    text: '#f1f5f9',
    textSecondary: '#94a3b8',
    textOnTrack: '#a8b5c7',
    link: '#7dd3fc',
    tint: '#0c3550',
    danger: '#fca5a5',
    focusRing: '#7dd3fc',
    scrim: 'rgba(2, 6, 23, 0.7)',
    inverse: '#334155',
    good: '#4ade80',
    marginal: '#fbbf24',
    wait: '#cbd5e1',
    series: {
      ...seriesColors,
      pending: '#38bdf8',
      pendingBackground: '#0c3550',
    },
    tones: {
      info: { background: '#0c3550', text: '#bae6fd', accent: '#7dd3fc' },
      success: { background: '#0d3524', text: '#86efac', accent: '#34d399' },
      warning: { background: '#451a03', text: '#fde68a', accent: '#fbbf24' },
      danger: { background: '#4c1519', text: '#fecaca', accent: '#f87171' },
      neutral: { background: '#253044', text: '#e2e8f0', accent: '#cbd5e1' },
    },
  },
  shadows: {
    thumb: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.4)' },
    raised: { boxShadow: '0 8px 20px rgba(0, 0, 0, 0.3)' },
    floating: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.55)' },
  },
};
