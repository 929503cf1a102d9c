import {useTranslation} from 'react-i18next';
import {LoadBoundary} from '@components/templates/LoadBoundary';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {useCatalog} from '@context/catalog';
import {useInitialQuery} from '@hooks/useInitialQuery';
import type {RootScreenProps} from '@navigation/routes';
import {loadEntryContext} from '@services/movementLoaders';
import {ClosingForm} from './partials/ClosingForm';

export function DirectionClosingScreen({
  route,
}: RootScreenProps<'DirectionClosing'>) {
  const {t} = useTranslation();
  const direction = useCatalog().directions.find(
    ({id}) => id === route.params.directionId,
  );
  const contextState = useInitialQuery(loadEntryContext);
  return (
    <ScreenLayout variant="modal" title={t('investments.closing.title')}>
      <LoadBoundary state={contextState}>
        {({sums}) =>
          direction && <ClosingForm direction={direction} sums={sums} />
        }
      </LoadBoundary>
    </ScreenLayout>
  );
}
