import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/tokens';

/** Buttons side by side. One that would not fit moves to its own line. */
export function ButtonRow({children}: {children: ReactNode}) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button => button && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small},
  cell: {flexGrow: 1, minWidth: '44%', maxWidth: '100%'},
});
