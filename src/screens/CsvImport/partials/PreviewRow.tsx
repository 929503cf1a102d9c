import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {IconBadge} from '@components/atoms/IconBadge';
import {AmountRow} from '@components/molecules/AmountRow';
import {getTimelineRowContent} from '@components/molecules/movementRowContent';
import {getCategoryIcon} from '@constants/icons';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import type {ColumnRoles} from '@ledger/csv/columns';
import type {Remark} from '@ledger/csv/remarks';
import {getLocalDate} from '@ledger/dates';
import type {Catalog, Category} from '@ledger/entities';
import {TEXT_LIMITS} from '@ledger/fieldSchemas';
import {MAX_AMOUNT} from '@ledger/money';
import {getRemarkExcerpt, type RowItem} from '../mappers';

function RemarkRow({remark, roles}: {remark: Remark; roles: ColumnRoles}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  return (
    <View accessible style={styles.remark}>
      <View style={styles.remarkTitle}>
        <AppText variant="control" style={styles.text}>
          {t(`csv.reasons.${remark.reason}`, {
            maximum: formatAmount(MAX_AMOUNT),
            noteLimit: TEXT_LIMITS.shortText,
            nameLimit: TEXT_LIMITS.categoryName,
          })}
        </AppText>
        <AppText variant="captionStrong" color="textMuted">
          {t('csv.line', {line: remark.record.line})}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted" numberOfLines={2}>
        {getRemarkExcerpt(remark, roles)}
      </AppText>
    </View>
  );
}

function NewCategoryRow({icon, name, kind}: Category) {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.category}>
      <IconBadge {...getCategoryIcon(icon)} size={32} />
      <AppText variant="rowTitle" style={styles.text}>
        {name}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {t(`ledger.types.${kind}`)}
      </AppText>
    </View>
  );
}

interface PreviewRowProps {
  row: RowItem['row'];
  /** With the categories that the import would create. */
  catalog: Catalog;
  roles: ColumnRoles;
}

export function PreviewRow({row, catalog, roles}: PreviewRowProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  if ('reason' in row) {
    return <RemarkRow remark={row} roles={roles} />;
  }
  if ('kind' in row) {
    return <NewCategoryRow {...row} />;
  }
  return (
    <AmountRow
      {...getTimelineRowContent(row, {catalog, formatter, t})}
      caption={formatter.formatDate(getLocalDate(row.occurredAt))}
    />
  );
}

const styles = StyleSheet.create({
  remark: {gap: 2, paddingHorizontal: SPACING.gutter, paddingVertical: 10},
  remarkTitle: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.gap},
  category: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
  text: {flex: 1},
});
