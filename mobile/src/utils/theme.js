export const colors = {
  page: '#f8fafc',
  card: '#ffffff',
  border: '#e2e8f0',
  heading: '#0f172a',
  body: '#334155',
  meta: '#475569',
  muted: '#64748b',
  accent: '#0369a1',
  accentBright: '#0284c7',
  accentFill: '#eff6ff',
  onAccent: '#ffffff',
  danger: '#dc2626',
  scrim: 'rgba(15, 23, 42, 0.45)',
};

export const tones = {
  good: { fill: '#dcfce7', text: '#15803d', tint: '#f0fdf4', border: '#bbf7d0' },
  info: { fill: '#dbeafe', text: '#1e40af', tint: '#eff6ff', border: '#bfdbfe' },
  waiting: { fill: '#fef9c3', text: '#a16207', tint: '#fefce8', border: '#fde68a' },
  alert: { fill: '#fee2e2', text: '#b91c1c', tint: '#fef2f2', border: '#fecaca' },
  past: { fill: '#e2e8f0', text: '#334155', tint: '#f8fafc', border: '#e2e8f0' },
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
};

const style = (fontFamily, fontSize, lineHeight, color) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

export const type = {
  title: style(fonts.heavy, 26, 32, colors.heading),
  figure: style(fonts.heavy, 22, 28, colors.heading),
  section: style(fonts.heavy, 18, 24, colors.heading),
  cardTitle: style(fonts.bold, 16, 22, colors.heading),
  field: { fontFamily: fonts.regular, fontSize: 16, color: colors.heading },
  label: style(fonts.medium, 14, 20, colors.body),
  body: style(fonts.regular, 14, 20, colors.body),
  meta: style(fonts.regular, 14, 20, colors.meta),
  caption: style(fonts.regular, 12, 17, colors.meta),
  pill: style(fonts.bold, 11, 15, colors.body),
};

export const radii = { field: 8, card: 12, notice: 14, round: 999 };
export const space = { tight: 4, small: 8, cards: 10, inCard: 14, page: 16, fields: 16, wide: 24 };

export const TOUCH_TARGET = 44;

/** Keeps a page readable in a desktop browser or on a tablet. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' };

/** The box of a text field, a date field or a picker. */
export const fieldBox = {
  minHeight: 48,
  paddingHorizontal: space.inCard,
  borderWidth: 1,
  borderColor: colors.muted,
  borderRadius: radii.field,
  backgroundColor: colors.card,
};
