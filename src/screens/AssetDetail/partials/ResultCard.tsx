import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {FigureGrid} from '@components/molecules/FigureGrid';
import {getGainColor} from '@components/molecules/gainContent';
import {InlineAmount} from '@components/molecules/InlineAmount';
import {SplitLine} from '@components/molecules/SplitLine';
import {SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import type {AssetSummary} from '@ledger/portfolio';

const TOTAL_KEYS = ['bought', 'sold', 'fees'] as const;

export function ResultCard({summary}: {summary: AssetSummary}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {status, tradeTotals, overallResult} = summary;
  return (
    <Card>
      <FigureGrid
        figures={TOTAL_KEYS.map(key => ({
          label: t(`crypto.detail.totals.${key}`),
          value: <InlineAmount value={tradeTotals[key]} />,
        }))}
      />
      {overallResult !== null && (
        <View
          accessible
          style={[styles.result, {borderColor: colors.surfaceMuted}]}>
          <SplitLine>
            <AppText variant="rowTitle">{t('crypto.overallResult')}</AppText>
            <InlineAmount
              testID="asset-overall-result"
              value={overallResult}
              signMode="always"
              color={getGainColor(overallResult)}
            />
          </SplitLine>
          <AppText variant="caption" color="textMuted">
            {status === 'held'
              ? t('crypto.detail.heldResultFormula')
              : t('crypto.detail.soldOutResultFormula')}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  result: {paddingTop: SPACING.gap, borderTopWidth: 1},
});
