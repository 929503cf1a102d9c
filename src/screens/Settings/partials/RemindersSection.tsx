import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '@components/molecules/Notice';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import {useSettings} from '@context/settings';
import {useTheme} from '@context/theme';
import {listWeekdays} from '../mappers';
import {useReminderSwitches} from '../useReminderSwitches';
import {useSettingsUpdate} from '../useSettingsUpdate';
import {ChoiceRow} from './ChoiceRow';
import {SettingsSection} from './SettingsSection';
import {TimeRow} from './TimeRow';

export function RemindersSection() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatWeekday} = useFormatter();
  const settings = useSettings();
  const changeSettings = useSettingsUpdate();
  const switches = useReminderSwitches();

  return (
    <SettingsSection title={t('settings.reminders.title')}>
      <SwitchRow
        icon="bell-outline"
        title={t('reminders.daily.title')}
        value={switches.isDailyOn}
        onChange={isEnabled => switches.switchReminder('daily', isEnabled)}
      />
      {switches.isDailyOn && (
        <TimeRow
          title={t('settings.reminders.dailyTime')}
          time={settings.reminderTime}
          onChange={reminderTime => changeSettings({reminderTime})}
        />
      )}
      {(switches.isDailyOn || switches.isWeeklyOn) && (
        <View
          style={[styles.divider, {backgroundColor: colors.surfaceMuted}]}
        />
      )}
      <SwitchRow
        icon="calendar-check-outline"
        title={t('reminders.weekly.title')}
        value={switches.isWeeklyOn}
        onChange={isEnabled => switches.switchReminder('weekly', isEnabled)}
      />
      {switches.isWeeklyOn && (
        <>
          <ChoiceRow
            icon="calendar-today-outline"
            title={t('settings.reminders.weeklyDay')}
            explanation={t('settings.reminders.weeklyDayExplanation')}
            options={listWeekdays(settings.weekStart).map(value => ({
              value,
              label: formatWeekday(value),
            }))}
            value={settings.weeklyDay}
            onChange={weeklyDay => changeSettings({weeklyDay})}
          />
          <TimeRow
            title={t('settings.reminders.weeklyTime')}
            time={settings.weeklyTime}
            onChange={weeklyTime => changeSettings({weeklyTime})}
          />
        </>
      )}
      {switches.isPermissionDenied && (
        <View style={styles.notice}>
          <Notice
            kind="warning"
            message={t('settings.reminders.denied')}
            action={{
              label: t('settings.reminders.openSettings'),
              onPress: switches.openSystemSettings,
            }}
          />
        </View>
      )}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  divider: {
    height: 1,
    marginHorizontal: SPACING.gutter,
    marginVertical: SPACING.tiny,
  },
  notice: {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap},
});
