import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {AppText} from '../atoms/AppText';
import {FitToWidth} from '../atoms/FitToWidth';
import {Touchable} from '../atoms/Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const {colors} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.surfaceMuted}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View
              style={[
                styles.segment,
                isSelected && {backgroundColor: colors.surfaceRaised},
              ]}>
              <FitToWidth align="center">
                <AppText
                  variant="control"
                  color={isSelected ? 'text' : 'textMuted'}>
                  {option.label}
                </AppText>
              </FitToWidth>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADIUS.control,
  },
  target: {flex: 1, paddingVertical: SPACING.tiny},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.small,
    borderRadius: RADIUS.control - SPACING.tiny,
  },
});
