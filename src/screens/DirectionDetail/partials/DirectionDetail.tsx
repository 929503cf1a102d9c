import {useNavigation} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/molecules/EmptyState';
import {MoreActionsButton} from '@components/molecules/MoreActionsButton';
import {Notice} from '@components/molecules/Notice';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SummaryCard} from '@components/organisms/SummaryCard';
import {showToast} from '@components/organisms/Toast';
import {DetailMovementList} from '@components/templates/DetailMovementList';
import {LoadBoundary} from '@components/templates/LoadBoundary';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {MOVEMENT_TYPE_ICONS} from '@constants/icons';
import {combineLoadStates} from '@hooks/combineLoadStates';
import {useContainerActions} from '@hooks/useContainerActions';
import {useContainerTotals} from '@hooks/useContainerTotals';
import {useDetailMovementList} from '@hooks/useDetailMovementList';
import type {ContainerTotals} from '@ledger/containerTotals';
import type {Direction, Movement} from '@ledger/entities';
import {useDirectionNotes} from '../useDirectionNotes';
import {DirectionButtons} from './DirectionButtons';
import {NotesField} from './NotesField';
import {PurposeCard} from './PurposeCard';

export function DirectionDetail({direction}: {direction: Direction}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Movement>>(null);
  const reference = {kind: 'direction', id: direction.id} as const;
  const totalsState = useContainerTotals(reference);
  const listState = useDetailMovementList(reference);
  const notes = useDirectionNotes(direction);
  const {openMenu, restoreContainer} = useContainerActions(
    {...direction, ...reference},
    editDirection,
  );

  /** The form edits the notes too, so it must start from the latest text. */
  async function editDirection() {
    if ((await notes.finishEditing()) === null) {
      navigation.navigate('DirectionForm', {directionId: direction.id});
    } else {
      showToast(t('investments.notes.unsavedTitle'), 'danger');
    }
  }

  function renderHeader(totals: ContainerTotals) {
    return (
      <>
        {direction.archived && (
          <Notice
            kind="info"
            message={t('containers.direction.archivedNotice')}
            action={{label: t('common.restore'), onPress: restoreContainer}}
          />
        )}
        <SummaryCard
          label={t('investments.invested')}
          amount={totals.total}
          amountTestID="direction-total"
          figures={[
            {label: t('investments.contributed'), amount: totals.deposited},
            {
              label: t('investments.detail.withdrawn'),
              amount: totals.withdrawn,
            },
          ]}
        />
        <DirectionButtons direction={direction} totals={totals} />
        <PurposeCard direction={direction} />
        <NotesField
          notes={notes}
          onScrollRequest={offset =>
            listRef.current?.scrollToOffset({offset, animated: true})
          }
        />
        <SectionHeader title={t('investments.detail.history')} />
      </>
    );
  }

  return (
    <ScreenLayout
      variant="detail"
      title={direction.name}
      headerAction={<MoreActionsButton onPress={openMenu} />}>
      <LoadBoundary state={combineLoadStates(totalsState, listState)}>
        {([totals, listProps]) => (
          <DetailMovementList
            ref={listRef}
            header={renderHeader(totals)}
            empty={
              <EmptyState
                {...MOVEMENT_TYPE_ICONS.invest_in}
                title={t('investments.noContributions')}
                message={t('investments.detail.emptyMessage')}
              />
            }
            {...listProps}
          />
        )}
      </LoadBoundary>
    </ScreenLayout>
  );
}
