import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZE, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {AppText} from '../atoms/AppText';
import {FitToWidth} from '../atoms/FitToWidth';
import {IconButton} from '../atoms/IconButton';
import {useBottomInset} from '../atoms/useBottomInset';

interface ScreenLayoutProps {
  /** `detail` has a Back button and `modal` a Close button. */
  variant: 'tab' | 'detail' | 'modal';
  title: string;
  headerAction?: ReactNode;
  /** A `ScreenScroll` or a `ScreenList`, then optionally a `ScreenFooter`. */
  children: ReactNode;
}

/** Owns the header and the insets, the keyboard's included. */
export function ScreenLayout({
  variant,
  title,
  headerAction,
  children,
}: ScreenLayoutProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isModal = variant === 'modal';
  // An iOS modal starts below the status bar, and the tab bar has its own inset.
  const paddingTop =
    isModal && Platform.OS === 'ios' ? SPACING.small : insets.top;
  const paddingBottom = variant === 'tab' ? 0 : bottomInset;

  return (
    <View
      style={[
        styles.screen,
        {backgroundColor: colors.background, paddingTop, paddingBottom},
      ]}>
      <View style={styles.header}>
        {variant === 'tab' ? (
          <FitToWidth style={styles.title}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          </FitToWidth>
        ) : (
          <>
            <IconButton
              label={isModal ? t('common.close') : t('common.back')}
              icon={isModal ? 'close' : 'arrow-left'}
              onPress={navigation.goBack}
            />
            <AppText
              role="heading"
              variant="header"
              numberOfLines={2}
              style={styles.title}>
              {title}
            </AppText>
          </>
        )}
        {headerAction}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZE.touchTarget + SPACING.small + SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.gap,
  },
  title: {flex: 1},
});
