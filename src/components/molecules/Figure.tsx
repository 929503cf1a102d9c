import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '@constants/themes';
import {SPACING} from '@constants/tokens';
import {AppText} from '../atoms/AppText';
import {FitToWidth} from '../atoms/FitToWidth';

interface FigureProps {
  label: string;
  labelColor?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** One line, usually an `Amount`. */
  children: ReactNode;
}

/** A caption above a value. Figures share the width of a `FigureRow` equally. */
export function Figure({
  label,
  labelColor = 'textMuted',
  align,
  children,
}: FigureProps) {
  return (
    <View accessible style={styles.figure}>
      <FitToWidth align={align}>
        <AppText variant="caption" color={labelColor}>
          {label}
        </AppText>
      </FitToWidth>
      <FitToWidth align={align}>{children}</FitToWidth>
    </View>
  );
}

export function FigureRow({children}: {children: ReactNode}) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  figure: {flex: 1},
  row: {flexDirection: 'row', gap: SPACING.gap},
});
