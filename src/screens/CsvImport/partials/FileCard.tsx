import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {Icon} from '@components/atoms/Icon';
import {IconBadge} from '@components/atoms/IconBadge';
import {ListRow} from '@components/molecules/ListRow';
import {SPACING} from '@constants/tokens';
import {COLUMN_ROLES, type ColumnRoles} from '@ledger/csv/columns';
import type {ColumnRole} from '@ledger/csv/vocabulary';
import {listColumns} from '../mappers';
import type {CsvFile} from '../useCsvFile';
import {ColumnRow} from './ColumnRow';

interface FileCardProps {
  file: CsvFile;
  roles: ColumnRoles;
  isInitiallyExpanded: boolean;
  onChangeRole(columnIndex: number, role: ColumnRole | null): void;
  onChooseFile(): void;
}

export function FileCard({
  file,
  roles,
  isInitiallyExpanded,
  onChangeRole,
  onChooseFile,
}: FileCardProps) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const columns = useMemo(() => listColumns(file.table, t), [file, t]);
  const roleNames = COLUMN_ROLES.filter(role => roles.includes(role)).map(
    role => t(`csv.roles.${role}`),
  );
  const usage = t('csv.columns.usage', {
    usedCount: roles.filter(Boolean).length,
    columnCount: columns.length,
  });

  return (
    <Card isList>
      <View style={styles.file}>
        <IconBadge icon="file-delimited-outline" tone="balance" />
        <View accessible style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('csv.rowCount', {count: file.table.records.length})}
          </AppText>
        </View>
        <Button
          label={t('csv.changeFile')}
          variant="link"
          size="compact"
          onPress={onChooseFile}
        />
      </View>
      <ListRow
        title={t('csv.columns.title')}
        subtitle={roleNames.join(', ') || undefined}
        valueText={usage}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="textMuted"
            size={20}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        columns.map(({index, ...column}) => (
          <ColumnRow
            key={index}
            {...column}
            role={roles[index] ?? null}
            onChange={role => onChangeRole(index, role)}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.tiny,
  },
  texts: {flex: 1},
});
