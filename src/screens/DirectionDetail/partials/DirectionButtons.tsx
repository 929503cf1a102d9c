import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {ButtonRow} from '@components/molecules/ButtonRow';
import type {ContainerTotals} from '@ledger/containerTotals';
import type {Direction} from '@ledger/entities';

interface DirectionButtonsProps {
  direction: Direction;
  totals: ContainerTotals;
}

export function DirectionButtons({direction, totals}: DirectionButtonsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: directionId, archived} = direction;
  // A direction that was withdrawn in full may still have a gain to record.
  const canClose = archived ? totals.total > 0 : totals.depositCount > 0;
  const openEntry = (type: 'invest_in' | 'invest_out') =>
    navigation.navigate('Entry', {template: {type, directionId}});

  return (
    <ButtonRow>
      {!archived && (
        <Button
          icon="plus"
          label={t('investments.detail.contribute')}
          onPress={() => openEntry('invest_in')}
        />
      )}
      <Button
        variant="secondary"
        label={t('investments.detail.withdraw')}
        disabled={totals.total === 0}
        onPress={() => openEntry('invest_out')}
      />
      <Button
        variant="secondary"
        icon="flag-checkered"
        label={t('investments.closing.title')}
        disabled={!canClose}
        onPress={() => navigation.navigate('DirectionClosing', {directionId})}
      />
    </ButtonRow>
  );
}
