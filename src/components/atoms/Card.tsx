import {StyleSheet, View, type ViewProps} from 'react-native';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {Touchable, type TouchableProps} from './Touchable';

interface CardProps extends ViewProps {
  /** For rows that bring their own horizontal padding. */
  isList?: boolean;
}

export function Card({isList = false, style, ...viewProps}: CardProps) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        isList ? styles.list : styles.card,
        {backgroundColor: colors.surface},
        style,
      ]}
      {...viewProps}
    />
  );
}

export function TouchableCard({style, ...touchableProps}: TouchableProps) {
  const {colors} = useTheme();
  return (
    <Touchable
      style={[styles.card, {backgroundColor: colors.surface}, style]}
      {...touchableProps}
    />
  );
}

interface CardSegmentProps extends Pick<ViewProps, 'children'> {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a list card, for virtualized lists that cannot nest their rows. */
export function CardSegment({isFirst, isLast, children}: CardSegmentProps) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        {backgroundColor: colors.surface},
        isFirst && styles.firstSegment,
        isLast ? styles.lastSegment : styles.continuedSegment,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card, padding: SPACING.gutter, gap: SPACING.gap},
  list: {borderRadius: RADIUS.card, paddingVertical: SPACING.tiny},
  firstSegment: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    paddingTop: SPACING.tiny,
  },
  // FlashList positions rows to within a pixel, so each one overlaps the next.
  continuedSegment: {paddingBottom: 1, marginBottom: -1},
  lastSegment: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    paddingBottom: SPACING.tiny,
  },
});
