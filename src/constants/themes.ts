import type {Zone} from '@ledger/movementTypes';

/** A hue with a text colour in `colors` and a chart colour in `fills`. */
export type Tone = Zone | 'positive' | 'negative' | 'sky' | 'pink' | 'neutral';

const BRAND_CONTENT_COLORS = {
  onBrand: '#FFFFFF',
  onBrandMuted: '#B4B2E6',
  onBrandAccent: '#C7FF70',
  onBrandNegative: '#FF8E98',
  onBrandDivider: '#FFFFFF24',
  onBrandWatermark: '#FFFFFF12',
  /** Content on an `onBrandAccent` background. */
  onAccent: '#0B0A5C',
};

const LIGHT_COLORS = {
  ...BRAND_CONTENT_COLORS,
  background: '#F4F4F9',
  surface: '#FFFFFF',
  surfaceMuted: '#ECECF4',
  /** The selected segment on a `surfaceMuted` track. */
  surfaceRaised: '#FFFFFF',
  outline: '#8B8AA8',
  scrim: '#0A0A1F8C',
  text: '#14133B',
  textMuted: '#5F5E7E',
  link: '#3A36C9',
  brand: '#0B0A5C',
  primary: '#0B0A5C',
  onPrimary: '#C7FF70',
  onNegative: '#FFFFFF',
  balance: '#3A36C9',
  savings: '#0A7565',
  crypto: '#A35600',
  investments: '#9333B8',
  positive: '#1E7A34',
  negative: '#C02B3B',
  sky: '#0B66A8',
  pink: '#B8256F',
  neutral: '#5F5E7E',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  fills: Record<Tone, string>;
}

const DARK_TONES: Record<Tone, string> = {
  balance: '#9C99FF',
  savings: '#4FD8C0',
  crypto: '#FFB454',
  investments: '#DD9BF5',
  positive: '#7FDC8F',
  negative: '#FF8E98',
  sky: '#74C4FF',
  pink: '#FF9BCB',
  neutral: '#A5A4C7',
};

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    fills: {
      balance: '#4B47E0',
      savings: '#17B39B',
      crypto: '#F5A031',
      investments: '#C262E6',
      positive: '#2FBF57',
      negative: '#F2495C',
      sky: '#2E9BEA',
      pink: '#EE5BA5',
      neutral: '#8B8AA8',
    },
  },
  dark: {
    scheme: 'dark',
    colors: {
      ...BRAND_CONTENT_COLORS,
      ...DARK_TONES,
      background: '#0A0A1F',
      surface: '#161633',
      surfaceMuted: '#222246',
      surfaceRaised: '#3B3B70',
      outline: '#6F6E99',
      scrim: '#000000B3',
      text: '#F3F3FB',
      textMuted: '#A5A4C7',
      link: '#9C99FF',
      brand: '#1F1C86',
      primary: '#C7FF70',
      onPrimary: '#0B0A5C',
      onNegative: '#3D0810',
    },
    fills: DARK_TONES,
  },
};

/** The zones' colours on the brand background, in both themes. */
export const BRAND_ZONE_COLORS: Record<Zone, string> = {
  balance: BRAND_CONTENT_COLORS.onBrandAccent,
  savings: DARK_TONES.savings,
  crypto: DARK_TONES.crypto,
  investments: DARK_TONES.investments,
};

/** Returns the tone's fill at 16% opacity. */
export function getTint(theme: Theme, tone: Tone): string {
  return `${theme.fills[tone]}29`;
}
