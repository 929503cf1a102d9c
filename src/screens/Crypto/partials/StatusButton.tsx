import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Touchable} from '@components/atoms/Touchable';
import {SplitLine} from '@components/molecules/SplitLine';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';

interface StatusButtonProps {
  text: string;
  label: string;
  hint: string;
  /** Defaults to `label`, styled as a link. */
  trailing?: ReactNode;
  onPress(): void;
}

/** The strip at the bottom of an asset's card. */
export function StatusButton({
  text,
  label,
  hint,
  trailing,
  onPress,
}: StatusButtonProps) {
  const {colors} = useTheme();
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.strip, {backgroundColor: colors.background}]}>
        <SplitLine>
          <AppText variant="caption" color="textMuted">
            {text}
          </AppText>
          {trailing ?? (
            <AppText variant="captionStrong" color="link">
              {label}
            </AppText>
          )}
        </SplitLine>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap},
  strip: {
    paddingHorizontal: SPACING.gap,
    paddingVertical: 9,
    borderRadius: RADIUS.badge,
  },
});
