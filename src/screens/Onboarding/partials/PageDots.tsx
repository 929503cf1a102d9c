import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';

export function PageDots({
  pageIndex,
  pageCount,
}: {
  pageIndex: number;
  pageCount: number;
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.page', {page: pageIndex + 1, pageCount})}
      style={styles.dots}>
      {Array.from({length: pageCount}, (_, index) => (
        <View
          key={index}
          style={
            index === pageIndex
              ? [
                  styles.dot,
                  styles.currentDot,
                  {backgroundColor: colors.primary},
                ]
              : [styles.dot, {backgroundColor: colors.outline}]
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    marginBottom: SPACING.tiny,
  },
  dot: {width: 8, height: 8, borderRadius: RADIUS.pill},
  currentDot: {width: 24},
});
