import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/tokens';
import {AppText} from '../atoms/AppText';
import {IconButton} from '../atoms/IconButton';

interface PickerHeaderProps {
  title: string;
  onClose(): void;
  /** Shown below the title, such as a search field. */
  children: ReactNode;
}

export function PickerHeader({title, onClose, children}: PickerHeaderProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="header" style={styles.title}>
          {title}
        </AppText>
        <IconButton label={t('common.close')} icon="close" onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: SPACING.gutter,
    paddingBottom: SPACING.small,
    gap: SPACING.gap,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  title: {flex: 1},
});
