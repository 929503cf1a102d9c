import {StyleSheet} from 'react-native';
import {MOVEMENT_TYPE_ICONS} from '@constants/icons';
import {SIZE, SPACING} from '@constants/tokens';
import {AppText} from '../atoms/AppText';
import {BadgeFrame} from '../atoms/BadgeFrame';
import {FitToWidth} from '../atoms/FitToWidth';
import {IconBadge} from '../atoms/IconBadge';

/** More would be scaled down too far to read. */
const MAX_CHARACTER_COUNT = 5;

interface SymbolBadgeProps {
  symbol: string;
  size?: number;
}

/** An asset's badge. Decorative: the text beside it has the whole symbol. */
export function SymbolBadge({symbol, size = SIZE.badge}: SymbolBadgeProps) {
  if (symbol === '') {
    return <IconBadge {...MOVEMENT_TYPE_ICONS.crypto_buy} size={size} />;
  }
  return (
    <BadgeFrame aria-hidden tone="crypto" size={size} style={styles.badge}>
      <FitToWidth align="center">
        <AppText
          variant={size > SIZE.badge ? 'strong' : 'captionStrong'}
          color="crypto"
          allowFontScaling={false}>
          {symbol.slice(0, MAX_CHARACTER_COUNT)}
        </AppText>
      </FitToWidth>
    </BadgeFrame>
  );
}

const styles = StyleSheet.create({
  badge: {paddingHorizontal: SPACING.tiny},
});
