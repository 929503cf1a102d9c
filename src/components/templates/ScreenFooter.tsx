import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/tokens';
import {Notice} from '../molecules/Notice';

interface ScreenFooterProps {
  /** Why the last save failed. */
  error?: string | null;
  children: ReactNode;
}

/** Pins its buttons to the bottom of a `ScreenLayout`, above the keyboard. */
export function ScreenFooter({error, children}: ScreenFooterProps) {
  return (
    <View style={styles.footer}>
      {error && <Notice kind="error" message={error} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
});
