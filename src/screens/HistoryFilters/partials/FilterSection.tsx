import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SPACING} from '@constants/tokens';

interface FilterSectionProps {
  title: string;
  children: ReactNode;
}

export function FilterSection({title, children}: FilterSectionProps) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.small},
});
