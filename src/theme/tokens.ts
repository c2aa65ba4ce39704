import type {TextStyle} from 'react-native';

export const SPACING = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24} as const;

export const RADII = {badge: 8, button: 12, card: 16, chip: 20, sheet: 24, round: 999} as const;

export const SIZES = {
  touchTarget: 44,
  control: 52,
  tabBar: 58,
  thumbnail: 72,
  compactThumbnail: 56,
} as const;

export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.28)';

/** Limits on the system's text size. `bar` is for text that stays in view while content scrolls. */
export const MAX_FONT_SCALES = {content: 2, heading: 1.7, title: 1.4, bar: 1.4} as const;

export const TYPOGRAPHY = {
  tabTitle: {fontSize: 34, lineHeight: 40, fontWeight: '900', letterSpacing: -1},
  pageTitle: {fontSize: 28, lineHeight: 33, fontWeight: '900', letterSpacing: -0.7},
  cardTitle: {fontSize: 23, lineHeight: 27, fontWeight: '900', letterSpacing: -0.5},
  section: {fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3},
  rowTitle: {fontSize: 16, lineHeight: 21, fontWeight: '800', letterSpacing: -0.2},
  label: {fontSize: 15, lineHeight: 20, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 22, fontWeight: '400'},
  secondary: {fontSize: 13, lineHeight: 19, fontWeight: '500'},
  secondaryStrong: {fontSize: 13, lineHeight: 19, fontWeight: '700'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
