import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {MOVEMENT_TYPE_ICONS} from '@constants/icons';

export function FirstMovementPrompt() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...MOVEMENT_TYPE_ICONS.income}
      title={t('hub.empty.title')}
      message={t('hub.empty.message')}>
      <Button
        label={t('hub.empty.addIncome')}
        onPress={() =>
          navigation.navigate('Entry', {template: {type: 'income'}})
        }
      />
      <Button
        variant="link"
        size="compact"
        label={t('entry.correction.startingTitle')}
        onPress={() => navigation.navigate('BalanceCorrection')}
      />
    </EmptyState>
  );
}
