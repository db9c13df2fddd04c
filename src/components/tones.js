/** Colour tokens shared by Tag and Notice. */
export const COLORS_BY_TONE = {
  tint: { background: 'tint', text: 'text', icon: 'accent' },
  surface: { background: 'surface', text: 'text', icon: 'accent' },
  neutral: { background: 'fill', text: 'textMuted', icon: 'textMuted' },
  success: { background: 'successBackground', text: 'success', icon: 'success' },
  warning: { background: 'warningBackground', text: 'warning', icon: 'warning' },
  danger: { background: 'dangerBackground', text: 'danger', icon: 'danger' },
};
