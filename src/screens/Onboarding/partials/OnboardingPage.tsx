import {useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@components/atoms/AppText';
import {SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';

const ILLUSTRATION_SIZE = {width: 340, height: 260};
const MIN_ILLUSTRATION_HEIGHT = 120;
const MAX_ILLUSTRATION_SCALE = 1.1;

interface OnboardingPageProps {
  isCurrent: boolean;
  /** Drawn at a fixed size and scaled to the space that the text leaves. */
  illustration: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

export function OnboardingPage({
  isCurrent,
  illustration,
  title,
  message,
  children,
}: OnboardingPageProps) {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  const [frame, setFrame] = useState(ILLUSTRATION_SIZE);
  const scale = Math.min(
    frame.width / ILLUSTRATION_SIZE.width,
    frame.height / ILLUSTRATION_SIZE.height,
    MAX_ILLUSTRATION_SCALE,
  );
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      bounces={false}
      contentContainerStyle={styles.page}>
      <View
        style={[
          styles.header,
          {backgroundColor: colors.brand, paddingTop: top + SPACING.small},
        ]}>
        <View
          aria-hidden
          style={styles.frame}
          onLayout={event => setFrame(event.nativeEvent.layout)}>
          <View style={[styles.illustration, {transform: [{scale}]}]}>
            {illustration}
          </View>
        </View>
      </View>
      <View style={styles.content}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="rowTitle" color="textMuted" style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1},
  header: {
    flexGrow: 1,
    padding: SPACING.gutter,
    borderBottomLeftRadius: 36,
    borderBottomRightRadius: 36,
  },
  frame: {
    flexGrow: 1,
    minHeight: MIN_ILLUSTRATION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  illustration: {
    ...ILLUSTRATION_SIZE,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    padding: SPACING.gutter,
    paddingTop: SPACING.large,
    gap: SPACING.small,
  },
  message: {fontWeight: '400', marginBottom: SPACING.tiny},
});
