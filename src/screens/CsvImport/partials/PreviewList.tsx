import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardSegment} from '@components/atoms/Card';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {ScreenList} from '@components/templates/ScreenList';
import {SPACING} from '@constants/tokens';
import {useCatalog} from '@context/catalog';
import type {ColumnRoles} from '@ledger/csv/columns';
import type {ImportPlan} from '@ledger/csv/plan';
import {
  COLLAPSED_ROW_COUNT,
  listPreviewItems,
  type HeadingItem,
  type SectionName,
} from '../mappers';
import {PreviewRow} from './PreviewRow';

interface PreviewListProps {
  plan: ImportPlan | null;
  roles: ColumnRoles;
  header: ReactElement;
}

export function PreviewList({plan, roles, header}: PreviewListProps) {
  const {t} = useTranslation();
  const storedCatalog = useCatalog();
  const [expandedSections, setExpandedSections] = useState<SectionName[]>([]);
  const items = useMemo(
    () => (plan ? listPreviewItems(plan, expandedSections) : []),
    [plan, expandedSections],
  );
  const catalog = {
    ...storedCatalog,
    categories: [...storedCatalog.categories, ...(plan?.newCategories ?? [])],
  };

  function getToggleAction({section, rowCount, isExpanded}: HeadingItem) {
    const others = expandedSections.filter(name => name !== section);
    return {
      label: isExpanded ? t('csv.showFewer') : t('csv.showAll', {rowCount}),
      onPress: () =>
        setExpandedSections(isExpanded ? others : [...others, section]),
    };
  }

  return (
    <ScreenList
      header={header}
      data={items}
      getItemType={item => item.type}
      // Opening the columns must push the rows down, not scroll the header away.
      maintainVisibleContentPosition={{disabled: true}}
      renderItem={({item, index}) =>
        item.type === 'heading' ? (
          <View style={[styles.heading, index > 0 && styles.laterHeading]}>
            <SectionHeader
              title={t(`csv.sections.${item.section}`)}
              action={
                item.rowCount > COLLAPSED_ROW_COUNT
                  ? getToggleAction(item)
                  : undefined
              }
            />
          </View>
        ) : (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <PreviewRow row={item.row} catalog={catalog} roles={roles} />
          </CardSegment>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: 6, paddingBottom: SPACING.gap},
  laterHeading: {paddingTop: SPACING.gutter},
});
