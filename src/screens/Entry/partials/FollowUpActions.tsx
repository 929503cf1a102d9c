import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {ButtonRow} from '@components/molecules/ButtonRow';
import type {Movement} from '@ledger/entities';
import type {MovementTemplate} from '@navigation/routes';
import {toDuplicateTemplate} from '../mappers';

/** Starts a new movement from the stored one, in place of its edit form. */
export function FollowUpActions({movement}: {movement: Movement}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const duplicate = toDuplicateTemplate(movement);
  const startEntry = (template: MovementTemplate) =>
    navigation.dispatch(StackActions.replace('Entry', {template}));

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="content-copy"
        label={t('entry.duplicate')}
        onPress={() => startEntry(duplicate)}
      />
      {movement.type === 'expense' && (
        <Button
          variant="secondary"
          icon="cash-refund"
          label={t('entry.recordRefund')}
          onPress={() => startEntry({...duplicate, type: 'refund'})}
        />
      )}
    </ButtonRow>
  );
}
