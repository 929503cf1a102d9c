import {StyleSheet, View} from 'react-native';
import {useTheme} from '@context/theme';
import {RingMark} from '../atoms/RingMark';

/** Continues the native launch screen while the database opens. */
export function LaunchScreen() {
  const {colors, fills} = useTheme();
  return (
    <View style={[styles.screen, {backgroundColor: colors.background}]}>
      <RingMark size={96} color={fills} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
