import {Text} from 'react-native';
import {TYPOGRAPHY} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import type {SignMode} from '@i18n/numberFormatter';
import type {Hundredths} from '@ledger/money';
import {AppText, type AppTextProps} from './AppText';

const FRACTION_SCALE = 0.68;
const MIN_FRACTION_FONT_SIZE = 11;

export interface AmountProps extends Pick<
  AppTextProps,
  'variant' | 'color' | 'testID' | 'maxFontSizeMultiplier' | 'numberOfLines'
> {
  value: Hundredths;
  signMode?: SignMode;
}

/** Money with smaller decimals. Wrap it in `FitToWidth` where space is tight. */
export function Amount({
  value,
  signMode,
  variant = 'strong',
  ...textProps
}: AmountProps) {
  const {whole, fraction} = useFormatter().splitAmount(value, signMode);
  const fractionFontSize = Math.max(
    TYPOGRAPHY[variant].fontSize * FRACTION_SCALE,
    MIN_FRACTION_FONT_SIZE,
  );
  return (
    <AppText variant={variant} numberOfLines={1} {...textProps}>
      {whole}
      <Text style={{fontSize: fractionFontSize}}>{fraction}</Text>
    </AppText>
  );
}
