import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '@constants/themes';
import {SPACING} from '@constants/tokens';
import {AppText} from '../atoms/AppText';

interface FigureGridProps {
  figures: readonly {label: string; value: ReactNode}[];
  labelColor?: ColorName;
}

/**
 * Captioned values side by side. Unlike in a `FigureRow`, a long one moves to
 * its own line instead of shrinking, which suits quantities and prices.
 */
export function FigureGrid({
  figures,
  labelColor = 'textMuted',
}: FigureGridProps) {
  return (
    <View style={styles.grid}>
      {figures.map(({label, value}) => (
        <View key={label} accessible style={styles.cell}>
          <AppText variant="caption" color={labelColor}>
            {label}
          </AppText>
          {value}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.gap,
    rowGap: SPACING.small,
  },
  cell: {flexGrow: 1, maxWidth: '100%'},
});
