import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '@components/atoms/Card';
import {IconBadge} from '@components/atoms/IconBadge';
import {Touchable} from '@components/atoms/Touchable';
import {CATEGORY_ICONS, type IconName} from '@constants/icons';
import {SIZE, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';

interface CategoryIconOptionsProps {
  value: IconName;
  onChange(icon: IconName): void;
}

export function CategoryIconOptions({
  value,
  onChange,
}: CategoryIconOptionsProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Card
      role="radiogroup"
      aria-label={t('settings.categories.icon')}
      style={styles.grid}>
      {CATEGORY_ICONS.map(({icon, tone}) => {
        const isSelected = icon === value;
        const borderColor = isSelected ? colors.primary : colors.surface;
        return (
          <Touchable
            key={icon}
            role="radio"
            label={t(`settings.categories.icons.${icon}`)}
            aria-checked={isSelected}
            onPress={() => onChange(icon)}
            style={styles.cell}>
            <View style={[styles.outline, {borderColor}]}>
              <IconBadge icon={icon} tone={tone} size={SIZE.touchTarget} />
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    padding: SPACING.small,
  },
  cell: {width: '20%', alignItems: 'center', paddingVertical: 2},
  outline: {padding: 2, borderWidth: 2, borderRadius: 18},
});
