import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {ErrorState} from '../molecules/ErrorState';

/** Fills the window when the app cannot start or render. */
export function FailureScreen(props: {title: string; onRetry(): void}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.screen, {backgroundColor: colors.background}]}>
      <ErrorState {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, justifyContent: 'center', padding: SPACING.gutter},
});
