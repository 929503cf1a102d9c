import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/tokens';
import {AppText} from '../atoms/AppText';
import {Icon} from '../atoms/Icon';
import {useAnnouncement} from '../atoms/useAnnouncement';

export function FieldError({message}: {message: string | undefined}) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" color="negative" size={17} />
      <AppText variant="caption" color="negative" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {
    flexDirection: 'row',
    gap: 6,
    paddingTop: 6,
    paddingHorizontal: SPACING.small,
  },
  message: {flex: 1},
});
