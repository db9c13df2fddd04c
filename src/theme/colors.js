const light = {
  background: '#fff5f7',
  surface: '#ffffff',
  tint: '#ffe6ee',
  fill: '#f5eff1',
  border: '#eadde2',
  inputBorder: '#948a98',
  text: '#1f1a24',
  textMuted: '#665d6b',
  accent: '#c72a53',
  onAccent: '#ffffff',
  success: '#15723b',
  successBackground: '#e3f6ea',
  warning: '#8a5300',
  warningBackground: '#fff3d6',
  danger: '#b91c1c',
  dangerBackground: '#fde8e8',
  onDanger: '#ffffff',
  skeleton: '#f1e4e9',
  heroStart: '#ffe3c2',
  heroEnd: '#ffd6e0',
};

const dark = {
  background: '#17121a',
  surface: '#241d28',
  tint: '#3d2230',
  fill: '#302735',
  border: '#3a303f',
  inputBorder: '#7d7184',
  text: '#f7eff2',
  textMuted: '#b9adb6',
  accent: '#ff8fab',
  onAccent: '#2a0d16',
  success: '#7fdca3',
  successBackground: '#1c3526',
  warning: '#ffcf70',
  warningBackground: '#3a2e14',
  danger: '#ff9b9b',
  dangerBackground: '#42201f',
  onDanger: '#2a0d0d',
  skeleton: '#352b3a',
  heroStart: '#4a2f26',
  heroEnd: '#45202f',
};

// Colours drawn over photos and art, which look the same in both colour schemes.
const media = {
  scrim: 'rgba(0, 0, 0, 0.6)',
  mediaBackground: '#000000',
  onMedia: '#ffffff',
  onGradient: '#1f1a24',
};

export const PALETTES = {
  member: {
    light: { ...light, ...media },
    dark: { ...dark, ...media },
  },
  moderator: {
    light: {
      ...light,
      ...media,
      accent: '#5a4bd1',
      tint: '#efe7ff',
      background: '#f3f4f6',
      fill: '#e9e9f0',
      border: '#dedee8',
      skeleton: '#e4e4ec',
    },
    dark: { ...dark, ...media, accent: '#b9afff', onAccent: '#191340', tint: '#2c2650' },
  },
};

/** Start and end colours of covers and art, addressed by `gradientIndex`. */
export const GRADIENTS = [
  ['#ffe3c2', '#ffb9a8'],
  ['#d6ecff', '#b3c9f5'],
  ['#e0f5dc', '#a9dcc0'],
  ['#f1e2ff', '#d3b8f2'],
  ['#fff3c4', '#ffd48a'],
  ['#ffe0ea', '#f9b0c6'],
];
