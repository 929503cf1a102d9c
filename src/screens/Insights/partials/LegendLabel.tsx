import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import type {Tone} from '@constants/themes';
import {RADIUS} from '@constants/tokens';
import {useTheme} from '@context/theme';

export function LegendLabel({tone, text}: {tone: Tone; text: string}) {
  const {fills} = useTheme();
  return (
    <View style={styles.label}>
      <View style={[styles.dot, {backgroundColor: fills[tone]}]} />
      <AppText variant="caption" color="textMuted">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flexDirection: 'row', alignItems: 'center', gap: 6},
  dot: {width: 8, height: 8, borderRadius: RADIUS.pill},
});
