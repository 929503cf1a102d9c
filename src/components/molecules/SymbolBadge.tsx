import {StyleSheet, View} from 'react-native';
import {MOVEMENT_TYPE_ICONS} from '@constants/icons';
import {getTint} from '@constants/themes';
import {RADIUS, SIZE, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {AppText} from '../atoms/AppText';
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
  const theme = useTheme();
  if (symbol === '') {
    return <IconBadge {...MOVEMENT_TYPE_ICONS.crypto_buy} size={size} />;
  }
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: (RADIUS.badge * size) / SIZE.badge,
          backgroundColor: getTint(theme, 'crypto'),
        },
      ]}>
      <FitToWidth align="center">
        <AppText
          variant={size > SIZE.badge ? 'strong' : 'captionStrong'}
          color="crypto"
          allowFontScaling={false}>
          {symbol.slice(0, MAX_CHARACTER_COUNT)}
        </AppText>
      </FitToWidth>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {justifyContent: 'center', paddingHorizontal: SPACING.tiny},
});
