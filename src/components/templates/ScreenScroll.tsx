import type {ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {RADIUS, SPACING} from '@constants/tokens';

/** The bottom padding also clears the tab bar's rounded corners. */
export const SCREEN_CONTENT_PADDING = {
  paddingHorizontal: SPACING.gutter,
  paddingBottom: RADIUS.sheet + SPACING.gutter,
};

interface ScreenScrollProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScreenScroll({ref, children}: ScreenScrollProps) {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {flex: 1},
  content: {...SCREEN_CONTENT_PADDING, gap: SPACING.gap},
});
