import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {IconBadge} from '@components/atoms/IconBadge';
import {InlineAmount} from '@components/molecules/InlineAmount';
import {SplitLine} from '@components/molecules/SplitLine';
import {MOVEMENT_TYPE_ICONS} from '@constants/icons';
import {SPACING} from '@constants/tokens';
import type {MonthInsights} from '@services/monthInsights';

const ROWS = [
  {zone: 'savings', icon: MOVEMENT_TYPE_ICONS.save_in.icon},
  {zone: 'crypto', icon: MOVEMENT_TYPE_ICONS.crypto_buy.icon},
  {zone: 'investments', icon: MOVEMENT_TYPE_ICONS.invest_in.icon},
  {zone: 'balance', icon: 'wallet'},
] as const;

export function ZoneInflowCard({
  zoneInflows,
}: Pick<MonthInsights, 'zoneInflows'>) {
  const {t} = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="section">
        {t('insights.inflows.title')}
      </AppText>
      {ROWS.map(({zone, icon}) => (
        <View key={zone} accessible style={styles.row}>
          <IconBadge icon={icon} tone={zone} />
          <View style={styles.lines}>
            <SplitLine>
              <AppText variant="rowTitle">{t(`ledger.zones.${zone}`)}</AppText>
              <InlineAmount
                testID={`insights-${zone}-inflow`}
                value={zoneInflows[zone]}
                signMode="always"
                color={zoneInflows[zone] === 0 ? 'textMuted' : 'text'}
              />
            </SplitLine>
            <AppText variant="caption" color="textMuted">
              {t(`insights.inflows.${zone}`)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  lines: {flex: 1},
});
