import type {TextStyle} from 'react-native';

export const SPACING = {
  tiny: 4,
  small: 8,
  gap: 12,
  gutter: 16,
  large: 20,
  section: 24,
} as const;

export const RADIUS = {
  sheet: 24,
  card: 20,
  control: 16,
  badge: 13,
  pill: 999,
} as const;

export const SIZE = {
  touchTarget: 44,
  button: 52,
  badge: 40,
} as const;

export const DURATION = {
  short: 200,
  medium: 500,
} as const;

export const TYPOGRAPHY = {
  display: {fontSize: 42, lineHeight: 50, fontWeight: '700', letterSpacing: -1},
  title: {fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5},
  figure: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  header: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  section: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  rowTitle: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  control: {fontSize: 14, lineHeight: 19, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  small: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
