import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
// The package's root import throws without a gradient package.
import {PieChart} from 'react-native-gifted-charts/dist/PieChart';
import {useTheme} from '@context/theme';

const SLICE_GAP = 3;

interface RingChartProps {
  size: number;
  thickness: number;
  /** Only positive values are drawn. Without any, the ring is empty. */
  slices: readonly {value: number; color: string}[];
  /** Shown in the hole. It is the chart's text alternative. */
  children: ReactNode;
}

/** A donut chart for a `surface` background. */
export function RingChart({size, thickness, slices, children}: RingChartProps) {
  const {colors} = useTheme();
  const drawnSlices = slices.filter(slice => slice.value > 0);
  const radius = size / 2;
  return (
    <View style={[styles.chart, {width: size, height: size}]}>
      <View aria-hidden style={styles.ring}>
        {drawnSlices.length > 1 ? (
          <PieChart
            donut
            data={drawnSlices.map(slice => ({...slice}))}
            radius={radius}
            innerRadius={radius - thickness}
            innerCircleColor={colors.surface}
            strokeColor={colors.surface}
            strokeWidth={SLICE_GAP}
          />
        ) : (
          <View
            style={{
              width: size,
              height: size,
              borderRadius: radius,
              borderWidth: thickness,
              borderColor: drawnSlices[0]?.color ?? colors.surfaceMuted,
            }}
          />
        )}
      </View>
      <View accessible style={{width: (size - 2 * thickness) * 0.86}}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute', pointerEvents: 'none'},
});
