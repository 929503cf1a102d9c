import {
  getTint,
  THEMES,
  type ColorName,
  type Theme,
  type Tone,
} from '@constants/themes';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = Object.keys(THEMES.light.fills) as Tone[];

function parseChannels(color: string): number[] {
  return color.match(/\w\w/g)!.map(channel => parseInt(channel, 16) / 255);
}

/** Relative luminance by WCAG 2, of `color` drawn over `backdrop`. */
function getLuminance(color: string, backdrop = color): number {
  const alpha = parseChannels(color)[3] ?? 1;
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const value =
      alpha * parseChannels(color)[index]! +
      (1 - alpha) * parseChannels(backdrop)[index]!;
    return (
      luminance +
      weight *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(first: number, second: number): number {
  return (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05);
}

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...(['text', 'textMuted', 'link', ...TONES] as const).flatMap(text =>
    (['background', 'surface', 'surfaceMuted'] as const).map(
      (background): [ColorName, ColorName] => [text, background],
    ),
  ),
  ['text', 'surfaceRaised'],
  ['onBrand', 'brand'],
  ['onBrandMuted', 'brand'],
  ['onBrandAccent', 'brand'],
  ['onBrandNegative', 'brand'],
  ['onAccent', 'onBrandAccent'],
  ['onPrimary', 'primary'],
  ['onNegative', 'negative'],
];

describe.each(Object.values(THEMES))('the $scheme theme', (theme: Theme) => {
  const {colors} = theme;

  it('gives all text a contrast of 4.5 on its backgrounds', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) =>
        getContrast(
          getLuminance(colors[text]),
          getLuminance(colors[background]),
        ) < MIN_TEXT_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  });

  it("gives each tone's text a contrast of 4.5 on its own badge", () => {
    const failingTones = TONES.filter(
      tone =>
        getContrast(
          getLuminance(colors[tone]),
          getLuminance(getTint(theme, tone), colors.surface),
        ) < MIN_TEXT_CONTRAST,
    );
    expect(failingTones).toEqual([]);
  });
});
