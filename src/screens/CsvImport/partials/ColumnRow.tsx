import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {OptionPicker} from '@components/organisms/OptionPicker';
import {getTint} from '@constants/themes';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {COLUMN_ROLES} from '@ledger/csv/columns';
import type {ColumnRole} from '@ledger/csv/vocabulary';

const NO_ROLE = 'none';

interface ColumnRowProps {
  name: string;
  example: string;
  role: ColumnRole | null;
  onChange(role: ColumnRole | null): void;
}

export function ColumnRow({name, example, role, onChange}: ColumnRowProps) {
  const {t} = useTranslation();
  const theme = useTheme();
  const roleName = t(`csv.roles.${role ?? NO_ROLE}`);
  const color = role ? 'link' : 'textMuted';
  const options = [...COLUMN_ROLES, NO_ROLE] as const;

  return (
    <OptionPicker
      title={t('csv.columns.pickerTitle', {name})}
      options={options.map(value => ({value, label: t(`csv.roles.${value}`)}))}
      value={role ?? NO_ROLE}
      onChange={value =>
        onChange(COLUMN_ROLES.find(each => each === value) ?? null)
      }>
      {openPicker => (
        <Touchable
          label={name}
          aria-valuetext={roleName}
          accessibilityHint={example}
          onPress={openPicker}
          style={[styles.row, {borderColor: theme.colors.surfaceMuted}]}>
          <View style={styles.texts}>
            <AppText numberOfLines={1}>{name}</AppText>
            {example !== '' && (
              <AppText variant="caption" color="textMuted" numberOfLines={1}>
                {example}
              </AppText>
            )}
          </View>
          <View
            style={[
              styles.role,
              role && {backgroundColor: getTint(theme, 'balance')},
            ]}>
            <AppText
              variant="captionStrong"
              color={color}
              style={styles.roleName}>
              {roleName}
            </AppText>
            <Icon name="menu-down" color={color} size={18} />
          </View>
        </Touchable>
      )}
    </OptionPicker>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    marginHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
    borderTopWidth: 1,
  },
  texts: {flex: 1},
  role: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '55%',
    paddingVertical: 6,
    paddingLeft: SPACING.gap,
    paddingRight: SPACING.tiny,
    borderRadius: RADIUS.control,
  },
  roleName: {flexShrink: 1},
});
