import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import type {IconName} from '@constants/icons';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';

interface IllustrationTagProps {
  icon: IconName;
  text: string;
  isHighlighted?: boolean;
}

export function IllustrationTag({
  icon,
  text,
  isHighlighted = false,
}: IllustrationTagProps) {
  const {colors} = useTheme();
  const backgroundColor = isHighlighted
    ? colors.onBrandAccent
    : colors.onBrandDivider;
  return (
    <View style={[styles.tag, {backgroundColor}]}>
      <Icon
        name={icon}
        color={isHighlighted ? 'onAccent' : 'onBrandAccent'}
        size={18}
      />
      <AppText
        allowFontScaling={false}
        variant="control"
        color={isHighlighted ? 'onAccent' : 'onBrand'}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.pill,
  },
});
