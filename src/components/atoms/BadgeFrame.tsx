import {StyleSheet, View, type ViewProps} from 'react-native';
import {getTint, type Tone} from '@constants/themes';
import {RADIUS, SIZE} from '@constants/tokens';
import {useTheme} from '@context/theme';

interface BadgeFrameProps extends ViewProps {
  tone: Tone;
  size: number;
}

/** The tinted square behind an icon or a symbol. */
export function BadgeFrame({tone, size, style, ...viewProps}: BadgeFrameProps) {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.frame,
        {
          width: size,
          height: size,
          borderRadius: (RADIUS.badge * size) / SIZE.badge,
          backgroundColor: getTint(theme, tone),
        },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center'},
});
