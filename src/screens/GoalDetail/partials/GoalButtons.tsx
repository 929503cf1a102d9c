import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {ButtonRow} from '@components/molecules/ButtonRow';
import type {Goal} from '@ledger/entities';
import type {Hundredths} from '@ledger/money';

export function GoalButtons({goal, saved}: {goal: Goal; saved: Hundredths}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const goalId = goal.id;
  const openEntry = (type: 'save_in' | 'save_out') =>
    navigation.navigate('Entry', {template: {type, goalId}});

  return (
    <ButtonRow>
      {!goal.archived && (
        <Button
          icon="plus"
          label={t('savings.detail.addMoney')}
          onPress={() => openEntry('save_in')}
        />
      )}
      <Button
        variant="secondary"
        label={t('savings.detail.returnToBalance')}
        disabled={saved === 0}
        onPress={() => openEntry('save_out')}
      />
      <Button
        variant="secondary"
        icon="cart-outline"
        label={t('savings.spending.title')}
        disabled={saved === 0}
        onPress={() => navigation.navigate('GoalSpending', {goalId})}
      />
    </ButtonRow>
  );
}
