import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/molecules/ListRow';
import {CurrencyRow} from '@components/organisms/CurrencyRow';
import type {IconName} from '@constants/icons';
import {useFormatter} from '@context/formatter';
import {useSettings} from '@context/settings';
import type {WeekStart} from '@ledger/periods';
import {THEME_PREFERENCES, type ThemePreference} from '@ledger/settings';
import {useCurrencyChange} from '../useCurrencyChange';
import {useSettingsUpdate} from '../useSettingsUpdate';
import {ChoiceRow} from './ChoiceRow';
import {SettingsSection} from './SettingsSection';

const WEEK_STARTS: WeekStart[] = [1, 7];

const THEME_ICONS: Record<ThemePreference, IconName> = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

export function GeneralSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatWeekday} = useFormatter();
  const settings = useSettings();
  const changeSettings = useSettingsUpdate();
  const changeCurrency = useCurrencyChange();

  return (
    <SettingsSection title={t('settings.general.title')}>
      <CurrencyRow currency={settings.currency} onChange={changeCurrency} />
      <ChoiceRow
        icon="calendar-week-outline"
        title={t('settings.general.weekStart')}
        explanation={t('settings.general.weekStartExplanation')}
        options={WEEK_STARTS.map(value => ({
          value,
          label: formatWeekday(value),
        }))}
        value={settings.weekStart}
        onChange={weekStart => changeSettings({weekStart})}
      />
      <ChoiceRow
        icon="theme-light-dark"
        title={t('settings.general.theme')}
        options={THEME_PREFERENCES.map(value => ({
          value,
          label: t(`settings.general.themes.${value}`),
          icon: THEME_ICONS[value],
        }))}
        value={settings.theme}
        onChange={theme => changeSettings({theme})}
      />
      <ListRow
        icon="shape-outline"
        title={t('settings.categories.title')}
        onPress={() => navigation.navigate('Categories')}
      />
      <ListRow
        icon="scale-balance"
        title={t('settings.general.correctBalance')}
        onPress={() => navigation.navigate('BalanceCorrection')}
      />
    </SettingsSection>
  );
}
