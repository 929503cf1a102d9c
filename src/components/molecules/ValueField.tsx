import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {IconName} from '@constants/icons';
import {SPACING} from '@constants/tokens';
import {AppText} from '../atoms/AppText';
import {Icon} from '../atoms/Icon';
import {Touchable} from '../atoms/Touchable';
import {FIELD_PADDING, FieldFrame} from './FieldFrame';

interface ValueFieldProps {
  label: string;
  /** Follows the label, such as what the chosen record holds. */
  labelDetail?: string;
  /** Null shows the placeholder. */
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  /** A control at the trailing edge. */
  action?: ReactNode;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A form field whose value is chosen in a picker. */
export function ValueField({
  label,
  labelDetail,
  valueText,
  placeholder,
  icon = 'chevron-down',
  error,
  action,
  onPress,
  style,
}: ValueFieldProps) {
  const text = valueText ?? placeholder;
  return (
    <FieldFrame error={error} style={style}>
      <Touchable
        label={label}
        aria-valuetext={text}
        accessibilityHint={labelDetail}
        onPress={onPress}
        style={styles.trigger}>
        <View style={styles.content}>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {labelDetail ? `${label} · ${labelDetail}` : label}
          </AppText>
          <AppText
            variant="rowTitle"
            color={valueText === null ? 'textMuted' : 'text'}
            numberOfLines={1}>
            {text}
          </AppText>
        </View>
        <Icon name={icon} />
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  trigger: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: FIELD_PADDING,
    paddingVertical: SPACING.small,
  },
  content: {flex: 1},
  action: {marginLeft: -SPACING.small, marginRight: SPACING.tiny},
});
