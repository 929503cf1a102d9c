import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import type {SignMode} from '@i18n/numberFormatter';
import type {Hundredths} from '@ledger/money';
import {Amount} from '../atoms/Amount';
import {AppText} from '../atoms/AppText';
import {FitToWidth} from '../atoms/FitToWidth';
import {RingMark} from '../atoms/RingMark';
import {Figure, FigureRow} from '../molecules/Figure';

export interface SummaryFigure {
  label: string;
  amount: Hundredths;
  signMode?: SignMode;
  testID?: string;
}

interface SummaryCardProps {
  label: string;
  amount: Hundredths;
  signMode?: SignMode;
  amountTestID?: string;
  figures?: readonly SummaryFigure[];
  children?: ReactNode;
}

/** The indigo card with a screen's dominant number. */
export function SummaryCard({
  label,
  amount,
  signMode,
  amountTestID,
  figures = [],
  children,
}: SummaryCardProps) {
  const {colors} = useTheme();
  return (
    <View style={[styles.card, {backgroundColor: colors.brand}]}>
      <View style={styles.watermark}>
        <RingMark size={190} color={colors.onBrandWatermark} />
      </View>
      <View accessible style={styles.headline}>
        <AppText variant="label" color="onBrandAccent">
          {label}
        </AppText>
        <FitToWidth>
          <Amount
            testID={amountTestID}
            value={amount}
            signMode={signMode}
            variant="display"
            color={amount < 0 ? 'onBrandNegative' : 'onBrand'}
          />
        </FitToWidth>
      </View>
      {figures.length > 0 && (
        <FigureRow>
          {figures.map(figure => (
            <Figure
              key={figure.label}
              label={figure.label}
              labelColor="onBrandMuted">
              <Amount
                testID={figure.testID}
                value={figure.amount}
                signMode={figure.signMode}
                color="onBrand"
              />
            </Figure>
          ))}
        </FigureRow>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.large,
    paddingVertical: 18,
    gap: SPACING.small,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  watermark: {position: 'absolute', top: -62, right: -56},
  headline: {gap: 2},
});
