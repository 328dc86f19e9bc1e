export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { hero: 28, card: 24, tile: 20, field: 16, badge: 12, round: 999 } as const;

/** The least that a thumb can be asked to hit. */
export const TOUCH_TARGET = 44;

/** Below this width, tab labels and page titles have no room to grow with the text size setting. */
export const NARROW_PHONE = 360;

/** Below this height, a screen's picture shrinks to leave room for its buttons. */
export const SHORT_PHONE = 700;

export const shadow = {
  card: '0 3px 8px rgba(0, 0, 0, 0.06)',
  raised: '0 10px 24px rgba(0, 0, 0, 0.12)',
} as const;

/** A browser repaints what lies beneath a moving view, unless it is asked for a layer. */
export const MOVING_LAYER = { position: 'absolute', willChange: 'transform, opacity' } as const;

export const typeScale = {
  figure: { fontSize: 52, lineHeight: 60, fontWeight: '700' },
  hero: { fontSize: 32, lineHeight: 38, fontWeight: '800' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  prompt: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  passage: { fontSize: 17, lineHeight: 26, fontWeight: '400' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  section: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tiny: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof typeScale;
