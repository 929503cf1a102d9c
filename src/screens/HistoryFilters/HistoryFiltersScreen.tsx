import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {ScreenFooter} from '@components/templates/ScreenFooter';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import type {RootScreenProps} from '@navigation/routes';
import {MatchCount} from './partials/MatchCount';
import {PeriodSection} from './partials/PeriodSection';
import {ReferenceSection} from './partials/ReferenceSection';
import {TypeSection} from './partials/TypeSection';

export function HistoryFiltersScreen({
  route,
  navigation,
}: RootScreenProps<'HistoryFilters'>) {
  const {t} = useTranslation();
  const [filter, setFilter] = useState(route.params.filter);
  const {range, reference, types = [], searchText} = filter;

  return (
    <ScreenLayout
      variant="modal"
      title={t('history.filters')}
      headerAction={
        <Button
          variant="link"
          size="compact"
          label={t('history.panel.reset')}
          disabled={!range && !reference && types.length === 0}
          onPress={() => setFilter({searchText})}
        />
      }>
      <ScreenScroll>
        <PeriodSection
          range={range}
          onChange={value => setFilter({...filter, range: value})}
        />
        <ReferenceSection
          reference={reference}
          onChange={value => setFilter({...filter, reference: value})}
        />
        <TypeSection
          types={types}
          onChange={value => setFilter({...filter, types: value})}
        />
      </ScreenScroll>
      <ScreenFooter>
        <MatchCount filter={filter} />
        <Button
          label={t('history.panel.showResults')}
          onPress={() =>
            navigation.popTo('Tabs', {screen: 'History', params: {filter}})
          }
        />
      </ScreenFooter>
    </ScreenLayout>
  );
}
