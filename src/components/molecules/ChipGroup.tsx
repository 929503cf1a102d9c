import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/tokens';

interface ChipGroupProps {
  label: string;
  role: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipGroup({label, role, children}: ChipGroupProps) {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets already space the lines.
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small},
});
