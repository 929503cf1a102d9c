import {Amount, type AmountProps} from '../atoms/Amount';

/** Past this, the longest amount is wider than a row on the narrowest phone. */
const MAX_FONT_SCALE = 1.25;

/**
 * An amount at its natural width, for a `SplitLine` or a `FigureGrid`. A sum
 * that is wider than the whole row wraps, so it is never cut.
 */
export function InlineAmount(
  props: Omit<
    AmountProps,
    'variant' | 'numberOfLines' | 'maxFontSizeMultiplier'
  >,
) {
  return (
    <Amount
      numberOfLines={0}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
