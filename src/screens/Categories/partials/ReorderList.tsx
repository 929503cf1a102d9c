import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import Animated, {LinearTransition} from 'react-native-reanimated';
import {Card} from '@components/atoms/Card';
import {IconButton} from '@components/atoms/IconButton';
import {DURATION} from '@constants/tokens';
import {useLedgerAction} from '@hooks/useLedgerAction';
import type {Category} from '@ledger/entities';
import {moveCategory} from '@services/categories';
import {CategoryControlRow} from './CategoryControlRow';

const ROW_TRANSITION = LinearTransition.duration(DURATION.short);

export function ReorderList({categories}: {categories: readonly Category[]}) {
  const {t} = useTranslation();
  const runAction = useLedgerAction();

  async function moveRow(category: Category, offset: -1 | 1) {
    const hasMoved = await runAction(dependencies =>
      moveCategory(dependencies, {id: category.id, offset}),
    );
    if (hasMoved) {
      AccessibilityInfo.announceForAccessibility(
        t('settings.categories.moved', {
          name: category.name,
          position: categories.indexOf(category) + offset + 1,
          total: categories.length,
        }),
      );
    }
  }

  return (
    <Card isList>
      {categories.map((category, index) => (
        <Animated.View key={category.id} layout={ROW_TRANSITION}>
          <CategoryControlRow category={category}>
            <IconButton
              isPlain
              icon="arrow-up"
              color="link"
              label={t('settings.categories.moveUp', {name: category.name})}
              disabled={index === 0}
              onPress={() => moveRow(category, -1)}
            />
            <IconButton
              isPlain
              icon="arrow-down"
              color="link"
              label={t('settings.categories.moveDown', {name: category.name})}
              disabled={index === categories.length - 1}
              onPress={() => moveRow(category, 1)}
            />
          </CategoryControlRow>
        </Animated.View>
      ))}
    </Card>
  );
}
