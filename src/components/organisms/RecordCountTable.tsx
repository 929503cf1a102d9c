import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TonedIcon} from '@constants/icons';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import type {RecordList} from '@ledger/backup/format';
import type {RecordCounts} from '@ledger/backup/recordCounts';
import {AppText} from '../atoms/AppText';
import {Card} from '../atoms/Card';
import {FitToWidth} from '../atoms/FitToWidth';
import {IconBadge} from '../atoms/IconBadge';

const ROWS: readonly (TonedIcon & {list: RecordList})[] = [
  {list: 'movements', icon: 'swap-horizontal', tone: 'balance'},
  {list: 'goals', icon: 'piggy-bank', tone: 'savings'},
  {list: 'assets', icon: 'bitcoin', tone: 'crypto'},
  {list: 'directions', icon: 'chart-line', tone: 'investments'},
  {list: 'categories', icon: 'shape', tone: 'neutral'},
];

interface RecordCountTableProps {
  title: string;
  /** The last column is emphasized. A single column needs no heading. */
  columns: readonly {heading?: string; counts: RecordCounts}[];
}

export function RecordCountTable({title, columns}: RecordCountTableProps) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormatter();

  function formatCount(count: number | null, unknownText: string): string {
    return count === null ? unknownText : formatQuantity(String(count));
  }

  function describeRow(list: RecordList): string {
    const cells = columns.map(({heading = '', counts}) =>
      `${heading} ${formatCount(counts[list], t('backup.counts.unknown'))}`.trim(),
    );
    return `${t(`backup.counts.${list}`)}: ${cells.join(', ')}`;
  }

  return (
    <Card>
      <View style={styles.row}>
        <AppText role="heading" variant="strong" style={styles.label}>
          {title}
        </AppText>
        {columns.map(
          ({heading}) =>
            heading && (
              <FitToWidth key={heading} align="right" style={styles.cell}>
                <AppText aria-hidden variant="caption" color="textMuted">
                  {heading}
                </AppText>
              </FitToWidth>
            ),
        )}
      </View>
      {ROWS.map(({list, icon, tone}) => (
        <View
          key={list}
          accessible
          aria-label={describeRow(list)}
          style={styles.row}>
          <IconBadge icon={icon} tone={tone} size={32} />
          <FitToWidth style={styles.label}>
            <AppText>{t(`backup.counts.${list}`)}</AppText>
          </FitToWidth>
          {columns.map(({counts}, index) => {
            const isLast = index === columns.length - 1;
            return (
              <FitToWidth key={index} align="right" style={styles.cell}>
                <AppText
                  variant={isLast ? 'strong' : 'body'}
                  color={isLast ? 'text' : 'textMuted'}>
                  {formatCount(counts[list], '–')}
                </AppText>
              </FitToWidth>
            );
          })}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small},
  label: {flex: 1},
  cell: {width: '22%'},
});
