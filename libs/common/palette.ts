export type Scheme = 'light' | 'dark';

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

const NEUTRALS = {
  light: {
    page: '#F3F7FF',
    card: WHITE,
    text: BLACK,
    muted: '#5F5F64',
    divider: '#EBEBEB',
    field: '#EFEFF0',
    outline: '#8A8A90',
    skeleton: '#E1E9EE',
    success: '#1B7433',
    error: '#C90B00',
    warning: '#945600',
    onAccent: WHITE,
  },
  dark: {
    page: BLACK,
    card: '#1C1C1E',
    text: WHITE,
    muted: '#A8A8B0',
    divider: '#2C2C2E',
    field: '#2C2C30',
    outline: '#76767E',
    skeleton: '#343940',
    success: '#2DD257',
    error: '#FF7067',
    warning: '#FFB340',
    onAccent: BLACK,
  },
};

/** `solid` carries text and meaning; `bright` only decorates. A see-through tint would vanish on black. */
export const ACCENTS = {
  teal: {
    light: { solid: '#117161', bright: '#1BB89D', wash: ['#9EE7D6', '#BFD7FF'] },
    dark: { solid: '#22B59B', bright: '#22B59B', tint: '#1D2E2D', wash: ['#0B2A27', '#101722'] },
  },
  purple: {
    light: { solid: '#5B3AFF', bright: '#7B61FF', wash: ['#DDD8FF', '#D9F5FF'] },
    dark: { solid: '#9B8CFF', bright: '#9B8CFF', tint: '#2B2939', wash: ['#1F1B42', '#111324'] },
  },
  emerald: {
    light: { solid: '#0A7250', bright: '#10B981', wash: ['#C9F7E2', '#EAF4FF'] },
    dark: { solid: '#34D399', bright: '#34D399', tint: '#1F322D', wash: ['#0D2A1E', '#0C1512'] },
  },
  blue: {
    light: { solid: '#0061C4', bright: '#0A84FF', wash: ['#CFE3FF', '#EAF7FF'] },
    dark: { solid: '#5EA2FF', bright: '#5EA2FF', tint: '#242C39', wash: ['#10223D', '#0B0F1A'] },
  },
  orange: {
    light: { solid: '#A84600', bright: '#FF7A1A', wash: ['#FFDFC8', '#FFF6EA'] },
    dark: { solid: '#FFA45C', bright: '#FFA45C', tint: '#372C25', wash: ['#33200F', '#15100C'] },
  },
} as const;

export type AccentName = keyof typeof ACCENTS;

export const BADGE_GRADIENTS = {
  teal: ['#1BB89D', '#0A7A69'],
  violet: ['#7B61FF', '#4D38C2'],
  amber: ['#FFB340', '#CC8200'],
  coral: ['#FF6B35', '#CC3300'],
  blue: ['#0A84FF', '#0055CC'],
  rose: ['#FF5E8A', '#C6285A'],
  night: ['#1B4FB8', '#0A2E6E'],
} as const;

export type BadgeHue = keyof typeof BADGE_GRADIENTS;

export const FLAME_COLORS = { tip: '#FFB340', base: '#FF6B35', core: '#FFF3D1' };

export function withOpacity(hex: string, opacity: number) {
  return (
    hex +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function colorsFor(scheme: Scheme, accentName: AccentName) {
  const shades = ACCENTS[accentName][scheme];
  const { solid, bright, wash } = shades;
  return {
    ...NEUTRALS[scheme],
    accent: solid,
    accentBright: bright,
    accentTint: 'tint' in shades ? shades.tint : withOpacity(solid, 0.12),
    heroDisc: withOpacity(WHITE, 0.1),
    scrim: withOpacity(BLACK, scheme === 'light' ? 0.4 : 0.7),
    wash,
  };
}

export type Colors = ReturnType<typeof colorsFor>;

/** The colours that text and meaningful icons may take. */
export const TONES = [
  'text',
  'muted',
  'accent',
  'onAccent',
  'success',
  'error',
  'warning',
] as const;

export type Tone = (typeof TONES)[number];
