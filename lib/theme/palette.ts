const fixed = {
  danger: '#DC2626',
  'on-danger': '#FFFFFF',
  'on-wind': '#09090B',
  'pin-edge': '#FFFFFF',
  scrim: '#09090BA6',
};

const light = {
  ...fixed,
  background: '#FAFAFA',
  card: '#FFFFFF',
  foreground: '#09090B',
  subtle: '#52525B',
  border: '#E4E4E7',
  muted: '#F4F4F5',
  raised: '#FFFFFF',
  primary: '#0E7490',
  'on-primary': '#FFFFFF',
  tint: '#ECFEFF',
  error: '#B91C1C',
  water: '#D4E9F5',
  land: '#F6F3EA',
  shore: '#C3CFD4',
};

export type Palette = typeof light;
export type ColorToken = keyof Palette;

const dark: Palette = {
  ...fixed,
  background: '#09090B',
  card: '#18181B',
  foreground: '#FAFAFA',
  subtle: '#A1A1AA',
  border: '#27272A',
  muted: '#27272A',
  raised: '#3F3F46',
  primary: '#22D3EE',
  'on-primary': '#083344',
  tint: '#083344',
  error: '#F87171',
  water: '#12293A',
  land: '#1F1F23',
  shore: '#34414D',
};

export const PALETTES = { light, dark };

/** One colour per 5 kn from 0. No red: red means that a rider is overdue. */
export const WIND_COLORS = [
  '#E2E8F0',
  '#BAE6FD',
  '#5EEAD4',
  '#86EFAC',
  '#FDE047',
  '#FDBA74',
  '#F9A8D4',
  '#C4B5FD',
] as const;

export function windColor(knots: number): string {
  return WIND_COLORS[Math.max(0, Math.floor(knots / 5))] ?? WIND_COLORS[7];
}

export const FONTS = {
  normal: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};
