import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

/** Wider than any single line, so the content is laid out at its natural width. */
const UNBOUNDED_WIDTH = 2000;

const FLEX_ALIGNMENTS = {
  left: 'flex-start',
  center: 'center',
  right: 'flex-end',
} as const;

interface FitToWidthProps {
  align?: keyof typeof FLEX_ALIGNMENTS;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Scales one line down until it fits. Unlike adjustsFontSizeToFit, it keeps the
 * proportions of mixed font sizes. The parent must set the width.
 */
export function FitToWidth({align = 'left', style, children}: FitToWidthProps) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const overflows = availableWidth > 0 && contentWidth > availableWidth;
  const scale = overflows ? availableWidth / contentWidth : 1;
  const alignment = FLEX_ALIGNMENTS[align];
  return (
    <View
      style={[styles.container, {alignItems: alignment}, style]}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}>
      <View
        style={[
          styles.track,
          {alignItems: alignment, transformOrigin: align, transform: [{scale}]},
        ]}>
        <View
          onLayout={event => setContentWidth(event.nativeEvent.layout.width)}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  track: {width: UNBOUNDED_WIDTH},
});
