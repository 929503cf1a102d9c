import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {Touchable} from '@components/atoms/Touchable';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SPACING} from '@constants/tokens';
import {useLedgerAction} from '@hooks/useLedgerAction';
import type {Category} from '@ledger/entities';
import {setCategoryArchived} from '@services/categories';
import {CategoryControlRow} from './CategoryControlRow';

interface ArchivedCategoriesProps {
  categories: readonly Category[];
}

export function ArchivedCategories({categories}: ArchivedCategoriesProps) {
  const {t} = useTranslation();
  const runAction = useLedgerAction();

  function restoreCategory({id}: Category) {
    runAction(
      dependencies => setCategoryArchived(dependencies, {id, archived: false}),
      t('settings.categories.restored'),
    );
  }

  return (
    <>
      <SectionHeader
        variant="label"
        title={t('settings.categories.archivedTitle')}
      />
      <Card isList>
        {categories.map(category => (
          <CategoryControlRow key={category.id} category={category}>
            <Touchable
              label={t('settings.categories.restore', {name: category.name})}
              onPress={() => restoreCategory(category)}
              style={styles.restore}>
              <AppText variant="control" color="link">
                {t('common.restore')}
              </AppText>
            </Touchable>
          </CategoryControlRow>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  restore: {justifyContent: 'center', paddingHorizontal: SPACING.gap},
});
