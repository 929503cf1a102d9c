import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/tokens';

/**
 * One child at each end of a line. If both do not fit, the second moves to the
 * next line, so no figure is cut.
 */
export function SplitLine({children}: {children: ReactNode}) {
  return (
    <View style={styles.line}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  cell: {maxWidth: '100%'},
});
