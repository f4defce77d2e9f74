export const colors = {
  brand: '#FF9A3E',
  brandHighlight: '#FFC067',
  brandTint: '#FFF5ED',
  brandText: '#A84F00',
  text: '#2B2B2B',
  muted: '#636E72',
  page: '#F6F6F6',
  card: '#FFFFFF',
  divider: '#F0F0F0',
  outline: '#E3E3E3',
  fieldBorder: '#909090',
  rail: '#E9DFCB',
  scrim: 'rgba(43, 43, 43, 0.55)',
  clear: 'transparent',
  chart: ['#C96A0A', '#1F5FA8'],
};

/** Each tone is a text colour and the tint that it stays readable on. */
export const tones = {
  plain: { color: colors.text, tint: colors.page },
  muted: { color: colors.muted, tint: colors.divider },
  inverse: { color: colors.card, tint: colors.text },
  brand: { color: colors.brandText, tint: colors.brandTint },
  highlight: { color: colors.text, tint: colors.brandHighlight },
  good: { color: '#0F7048', tint: '#E8F4EF' },
  caution: { color: '#8A5A00', tint: '#FEF7ED' },
  danger: { color: '#B92527', tint: '#FFEEEE' },
  info: { color: '#1F5FA8', tint: '#EAF2FB' },
  // Only for telling medicines apart.
  purple: { color: '#6A3FA0', tint: '#F2ECFA' },
  yellow: { color: '#756200', tint: '#FDF3B8' },
};

export const fonts = { regular: 'Lato-Regular', bold: 'Lato-Bold', black: 'Lato-Black' };

export const typography = {
  badge: { fontFamily: fonts.bold, fontSize: 12 },
  secondary: { fontFamily: fonts.regular, fontSize: 14 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  heading: { fontFamily: fonts.bold, fontSize: 18 },
  title: { fontFamily: fonts.black, fontSize: 24 },
  figure: { fontFamily: fonts.black, fontSize: 34 },
};

export const radii = { badge: 6, chip: 8, card: 12, panel: 32 };

export const TOUCH_TARGET = 48;

/** For what scrolls. Text shrinks too, so as to wrap in a row, and on a tablet would lose lines to a long list below it. */
export const SHRINKS_FIRST = { flexShrink: 1000 };

/** Spacing comes in steps of four points. */
export const space = steps => steps * 4;
