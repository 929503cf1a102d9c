import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {useAnnouncement} from '@components/atoms/useAnnouncement';
import {EmptyState} from '@components/molecules/EmptyState';
import {ScreenScroll} from '@components/templates/ScreenScroll';

interface EmptyTimelineProps {
  /** False if there are movements, but none matches the filter. */
  isLedgerEmpty: boolean;
  onClearFilters(): void;
}

export function EmptyTimeline({
  isLedgerEmpty,
  onClearFilters,
}: EmptyTimelineProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(isLedgerEmpty ? null : t('history.noMatches.title'));
  return (
    <ScreenScroll>
      {isLedgerEmpty ? (
        <EmptyState
          icon="history"
          tone="balance"
          title={t('history.empty.title')}
          message={t('history.empty.message')}>
          <Button
            label={t('history.empty.action')}
            onPress={() =>
              navigation.navigate('Entry', {template: {type: 'income'}})
            }
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="magnify"
          tone="balance"
          title={t('history.noMatches.title')}
          message={t('history.noMatches.message')}>
          <Button
            label={t('history.noMatches.action')}
            onPress={onClearFilters}
          />
        </EmptyState>
      )}
    </ScreenScroll>
  );
}
