import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/tokens';
import {AppText} from '../atoms/AppText';
import {Button} from '../atoms/Button';

interface SectionHeaderProps {
  title: string;
  /** `label` is the small capitals above a group of settings or fields. */
  variant?: 'section' | 'label';
  action?: {label: string; onPress(): void};
}

export function SectionHeader({
  title,
  variant = 'section',
  action,
}: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={variant}
        color={variant === 'label' ? 'textMuted' : 'text'}
        style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Button
          variant="link"
          size="compact"
          style={styles.action}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', marginTop: SPACING.tiny},
  title: {flex: 1, paddingHorizontal: SPACING.tiny},
  // The touch target extends past the heading without making the row taller.
  action: {marginVertical: -10},
});
