import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {IconBadge} from '@components/atoms/IconBadge';
import {DIRECTION_CATEGORY_ICONS} from '@constants/icons';
import type {Direction} from '@ledger/entities';

export function PurposeCard({direction}: {direction: Direction}) {
  const {t} = useTranslation();
  const {category, purpose} = direction;
  return (
    <Card accessible style={styles.card}>
      <IconBadge icon={DIRECTION_CATEGORY_ICONS[category]} tone="investments" />
      <View style={styles.texts}>
        <AppText variant="caption" color="textMuted">
          {t(`ledger.directionCategories.${category}`)}
        </AppText>
        <AppText color={purpose ? 'text' : 'textMuted'}>
          {purpose || t('investments.detail.noPurpose')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row'},
  texts: {flex: 1},
});
