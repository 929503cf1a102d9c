import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {FIELD_PADDING, FieldFrame} from '@components/molecules/FieldFrame';
import {getGoalTone, GOAL_COLORS} from '@constants/goalColors';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';

const SWATCH_SIZE = 34;

interface ColorFieldProps {
  value: string;
  onChange(color: string): void;
}

export function ColorField({value, onChange}: ColorFieldProps) {
  const {t} = useTranslation();
  const {colors, fills} = useTheme();
  const label = t('savings.form.color');
  return (
    <FieldFrame>
      <View style={styles.content}>
        <AppText
          aria-hidden
          variant="caption"
          color="textMuted"
          style={styles.label}>
          {label}
        </AppText>
        <View role="radiogroup" aria-label={label} style={styles.swatches}>
          {GOAL_COLORS.map(({name, color, tone}) => {
            const isSelected = tone === getGoalTone(value);
            return (
              <Touchable
                key={name}
                role="radio"
                label={t(`savings.form.colors.${name}`)}
                aria-checked={isSelected}
                onPress={() => onChange(color)}
                style={[
                  styles.target,
                  {borderColor: isSelected ? fills[tone] : colors.surface},
                ]}>
                <View style={[styles.swatch, {backgroundColor: fills[tone]}]}>
                  {isSelected && (
                    <Icon name="check" color="surface" size={20} />
                  )}
                </View>
              </Touchable>
            );
          })}
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: SPACING.tiny, paddingVertical: SPACING.small},
  label: {paddingHorizontal: FIELD_PADDING},
  swatches: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
  },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: RADIUS.pill,
  },
});
