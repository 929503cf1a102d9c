import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '@constants/icons';
import {SIZE, SPACING} from '@constants/tokens';
import {AppText} from '../atoms/AppText';
import {Icon} from '../atoms/Icon';
import {Touchable, type TouchableProps} from '../atoms/Touchable';
import {SplitLine} from './SplitLine';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  subtitle?: string;
  valueText?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron; null removes it. It must not be a control. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress(): void;
}

/** A row of a settings card, a menu or a picker. */
export function ListRow({
  title,
  subtitle,
  valueText,
  icon,
  leading,
  trailing = <Icon name="chevron-right" color="textMuted" size={20} />,
  isDestructive = false,
  ...touchableProps
}: ListRowProps) {
  return (
    <Touchable
      label={title}
      aria-valuetext={valueText}
      accessibilityHint={subtitle}
      style={styles.row}
      {...touchableProps}>
      {leading}
      {icon && (
        <Icon name={icon} color={isDestructive ? 'negative' : 'textMuted'} />
      )}
      <View style={styles.texts}>
        <SplitLine>
          <AppText
            variant="rowTitle"
            color={isDestructive ? 'negative' : 'text'}
            style={styles.title}>
            {title}
          </AppText>
          {valueText && <AppText color="textMuted">{valueText}</AppText>}
        </SplitLine>
        {subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
  texts: {flex: 1},
  title: {fontWeight: '400'},
});
