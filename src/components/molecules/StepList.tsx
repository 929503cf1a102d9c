import {StyleSheet, View} from 'react-native';
import type {TonedIcon} from '@constants/icons';
import {SPACING} from '@constants/tokens';
import {AppText} from '../atoms/AppText';
import {Card} from '../atoms/Card';
import {IconBadge} from '../atoms/IconBadge';

interface Step extends TonedIcon {
  title: string;
  message: string;
}

/** Explains what an operation will do, before it starts. */
export function StepList({steps}: {steps: readonly Step[]}) {
  return (
    <Card style={styles.steps}>
      {steps.map(({icon, tone, title, message}) => (
        <View key={title} accessible style={styles.step}>
          <IconBadge icon={icon} tone={tone} />
          <View style={styles.texts}>
            <AppText variant="rowTitle">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {message}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: {gap: SPACING.gutter},
  step: {flexDirection: 'row', gap: SPACING.gap},
  texts: {flex: 1},
});
