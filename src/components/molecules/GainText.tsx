import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import {AppText} from '../atoms/AppText';
import {Icon} from '../atoms/Icon';
import {formatGainMagnitude, getGainColor, type Gain} from './gainContent';

interface GainTextProps {
  estimate: Gain;
  variant: 'captionStrong' | 'strong';
}

/** A gain or loss with an arrow, so that colour is not its only sign. */
export function GainText({estimate, variant}: GainTextProps) {
  const formatter = useFormatter();
  const {gain} = estimate;
  const color = getGainColor(gain);
  return (
    <View style={styles.row}>
      {gain !== 0 && (
        <Icon
          name={gain > 0 ? 'triangle' : 'triangle-down'}
          color={color}
          size={10}
        />
      )}
      <AppText variant={variant} color={color} style={styles.text}>
        {formatGainMagnitude(estimate, formatter)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    flexShrink: 1,
  },
  text: {flexShrink: 1},
});
