import {useTranslation} from 'react-i18next';
import {IconButton} from '../atoms/IconButton';

export function MoreActionsButton({onPress}: {onPress(): void}) {
  const {t} = useTranslation();
  return (
    <IconButton
      label={t('common.moreActions')}
      icon="dots-horizontal"
      onPress={onPress}
    />
  );
}
