import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {FitToWidth} from '@components/atoms/FitToWidth';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import type {IconName} from '@constants/icons';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import type {TabParamList} from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Hub: 'view-dashboard',
  Savings: 'piggy-bank',
  Crypto: 'bitcoin',
  Investments: 'chart-line',
  History: 'history',
};

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const paddingBottom = Math.max(insets.bottom, SPACING.small);
  return (
    <View
      role="tablist"
      style={[styles.bar, {backgroundColor: colors.brand, paddingBottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name, route.params);
            }}
            style={styles.tab}>
            <View
              style={[
                styles.pill,
                isSelected && {backgroundColor: colors.onBrandAccent},
              ]}>
              <Icon
                name={TAB_ICONS[name]}
                color={isSelected ? 'onAccent' : 'onBrandMuted'}
              />
            </View>
            <FitToWidth align="center">
              <AppText
                variant="small"
                color={isSelected ? 'onBrandAccent' : 'onBrandMuted'}>
                {label}
              </AppText>
            </FitToWidth>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    // The screen shows through beside the rounded corners.
    marginTop: -RADIUS.sheet,
    paddingHorizontal: SPACING.tiny,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: 10,
    paddingHorizontal: 2,
  },
  pill: {
    paddingHorizontal: 17,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
