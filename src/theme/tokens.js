export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, screen: 20 };

export const radii = { card: 24, row: 16, button: 16, input: 14, bubble: 18, round: 999 };

export const sizes = { button: 52, input: 48, touchTarget: 44, chip: 34, tabBar: 58 };

export const shadows = {
  card: { boxShadow: '0 8px 20px rgba(80, 20, 40, 0.06)' },
  row: { boxShadow: '0 3px 10px rgba(80, 20, 40, 0.05)' },
  floating: { boxShadow: '0 6px 18px rgba(40, 10, 20, 0.16)' },
  tabBar: { boxShadow: '0 -2px 10px rgba(80, 20, 40, 0.06)' },
};

export const typography = {
  title: { fontSize: 28, lineHeight: 35, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 27, fontWeight: '700', letterSpacing: -0.2 },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  bodyLarge: { fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
};

export const durationsMs = { fast: 150, normal: 250 };

/** Cap for all text. iOS goes up to 3.6, at which a word no longer fits on a line. */
export const MAX_FONT_SCALE = 2;

/** Cap for headings, which keeps them below the size of a title. */
export const MAX_HEADING_FONT_SCALE = 1.6;

/** Cap for text that is large already or has a fixed space: titles, headers, badges and tabs. */
export const MAX_CHROME_FONT_SCALE = 1.3;
