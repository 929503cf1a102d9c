import {useTranslation} from 'react-i18next';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {AboutSection} from './partials/AboutSection';
import {DataSection} from './partials/DataSection';
import {GeneralSection} from './partials/GeneralSection';
import {RemindersSection} from './partials/RemindersSection';

export function SettingsScreen() {
  const {t} = useTranslation();
  return (
    <ScreenLayout variant="detail" title={t('settings.title')}>
      <ScreenScroll>
        <GeneralSection />
        <RemindersSection />
        <DataSection />
        <AboutSection />
      </ScreenScroll>
    </ScreenLayout>
  );
}
