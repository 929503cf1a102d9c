import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {IconBadge} from '@components/atoms/IconBadge';
import {IconButton} from '@components/atoms/IconButton';
import {ListRow} from '@components/molecules/ListRow';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {ScreenFooter} from '@components/templates/ScreenFooter';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {getCategoryIcon} from '@constants/icons';
import {useCatalog} from '@context/catalog';
import {getActiveCategories} from '@ledger/categories';
import type {CategoryKind} from '@ledger/entities';
import type {RootScreenProps} from '@navigation/routes';
import {ArchivedCategories} from './partials/ArchivedCategories';
import {ReorderList} from './partials/ReorderList';

const KINDS: CategoryKind[] = ['expense', 'income'];

export function CategoriesScreen({navigation}: RootScreenProps<'Categories'>) {
  const {t} = useTranslation();
  const {categories} = useCatalog();
  const [kind, setKind] = useState<CategoryKind>('expense');
  const [isReordering, setIsReordering] = useState(false);
  const active = getActiveCategories(categories, kind);
  const archived = categories.filter(
    category => category.kind === kind && category.archived,
  );

  return (
    <ScreenLayout
      variant="detail"
      title={t('settings.categories.title')}
      headerAction={
        !isReordering && (
          <IconButton
            icon="swap-vertical"
            label={t('settings.categories.reorder')}
            onPress={() => setIsReordering(true)}
          />
        )
      }>
      <ScreenScroll>
        <SegmentedControl<CategoryKind>
          label={t('settings.categories.kind')}
          options={KINDS.map(value => ({
            value,
            label: t(`settings.categories.kinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
        {isReordering ? (
          <>
            <ReorderList key={kind} categories={active} />
            <AppText variant="caption" color="textMuted" align="center">
              {t('settings.categories.orderHint')}
            </AppText>
          </>
        ) : (
          <>
            <Card isList>
              {active.map(({id, name, icon}) => (
                <ListRow
                  key={id}
                  leading={<IconBadge {...getCategoryIcon(icon)} />}
                  title={name}
                  onPress={() =>
                    navigation.navigate('CategoryForm', {kind, categoryId: id})
                  }
                />
              ))}
            </Card>
            {archived.length > 0 && (
              <ArchivedCategories categories={archived} />
            )}
          </>
        )}
      </ScreenScroll>
      <ScreenFooter>
        {isReordering ? (
          <Button
            label={t('common.done')}
            onPress={() => setIsReordering(false)}
          />
        ) : (
          <Button
            icon="plus"
            label={t('settings.categories.new')}
            onPress={() => navigation.navigate('CategoryForm', {kind})}
          />
        )}
      </ScreenFooter>
    </ScreenLayout>
  );
}
