export const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  text: '#1E293B',
  textSecondary: '#5B6B82',
  primary: '#2563EB',
  primaryText: '#2563EB',
  primaryTint: '#EFF6FF',
  onPrimary: '#FFFFFF',
  accent: '#0284C7',
  scrim: 'rgba(15, 23, 42, 0.55)',
  panel: '#FFFFFF',
  sheet: '#F8FAFC',
  control: '#EDF1F7',
  controlIcon: '#2563EB',
  controlOff: '#8795AA',
  secondaryButton: '#E5EEFE',
  secondaryButtonText: '#1D4ED8',
  segmentTrack: '#EDF1F7',
  segmentThumb: '#FFFFFF',
};

export const scopeColors = {
  background: '#0B1120',
  surface: '#1E293B',
  surfaceMuted: '#131C2E',
  border: '#334155',
  borderStrong: '#475569',
  text: '#F8FAFC',
  textSecondary: '#94A3B8',
  primary: '#2563EB',
  primaryText: '#7DD3FC',
  primaryTint: '#172554',
  onPrimary: '#FFFFFF',
  accent: '#38BDF8',
  scrim: 'rgba(2, 6, 23, 0.72)',
  panel: '#131C2E',
  sheet: '#131C2E',
  control: '#1E293B',
  controlIcon: '#F8FAFC',
  controlOff: '#64748B',
  secondaryButton: '#334155',
  secondaryButtonText: '#F8FAFC',
  segmentTrack: '#1E293B',
  segmentThumb: '#334155',
};

export const schemeColors = { light: lightColors, scope: scopeColors };

export const primaryGradient = ['#2563EB', '#0277B5'];

/** `solid` fills shapes. `icon` and `text` go on `tint` or white, and `onDark` on scope screens. */
export const tones = {
  primary: {
    solid: '#2563EB',
    icon: '#2563EB',
    text: '#1D4ED8',
    tint: '#EFF6FF',
    onDark: '#93C5FD',
  },
  info: { solid: '#0EA5E9', icon: '#0284C7', text: '#0369A1', tint: '#E0F2FE', onDark: '#38BDF8' },
  success: {
    solid: '#10B981',
    icon: '#059669',
    text: '#047857',
    tint: '#DCFCE7',
    onDark: '#34D399',
  },
  warning: {
    solid: '#F59E0B',
    icon: '#D97706',
    text: '#92400E',
    tint: '#FEF3C7',
    onDark: '#FBBF24',
  },
  danger: {
    solid: '#EF4444',
    icon: '#DC2626',
    text: '#B91C1C',
    tint: '#FEE2E2',
    onDark: '#F87171',
  },
  violet: {
    solid: '#7C3AED',
    icon: '#7C3AED',
    text: '#6D28D9',
    tint: '#EDE9FE',
    onDark: '#C4B5FD',
  },
  neutral: {
    solid: '#94A3B8',
    icon: '#475569',
    text: '#475569',
    tint: '#F1F5F9',
    onDark: '#CBD5E1',
  },
};

/** Equivalent lobes share a colour: `middle` is also the lingula. */
export const lobeColors = {
  central: '#94A3B8',
  upper: '#F59E0B',
  middle: '#10B981',
  lower: '#3B82F6',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 12, md: 16, lg: 24, pill: 999 };

export const shadows = {
  control: '0 1px 3px rgba(15, 23, 42, 0.18)',
  hero: '0 14px 44px rgba(37, 99, 235, 0.4)',
  panel: '0 12px 40px rgba(2, 6, 23, 0.28)',
};

export const durationsMs = { short: 140, medium: 220 };

export const fonts = { regular: 'NotoSansJP-Regular', bold: 'NotoSansJP-Bold' };

export const typography = {
  displayLarge: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 60 },
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44 },
  displaySmall: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  figure: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  microBold: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
};

export const MIN_TOUCH_TARGET = 44;
export const TABLET_BREAKPOINT = 768;
