import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Zone} from '@ledger/movementTypes';

/** Quarter arcs of radius 42 around (50, 50), with a gap between them. */
const ARC_PATHS: Record<Zone, string> = {
  balance: 'M8.03 48.5 A42 42 0 0 1 48.5 8.03',
  investments: 'M51.5 8.03 A42 42 0 0 1 91.97 48.5',
  crypto: 'M91.97 51.5 A42 42 0 0 1 51.5 91.97',
  savings: 'M48.5 91.97 A42 42 0 0 1 8.03 51.5',
};

interface RingMarkProps {
  size: number;
  /** One colour, or one for each zone. */
  color: string | Record<Zone, string>;
  children?: ReactNode;
}

/** The Fourfold mark, with `children` at its centre. */
export function RingMark({size, color, children}: RingMarkProps) {
  return (
    <View aria-hidden style={[styles.mark, {width: size, height: size}]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.ring}>
        {Object.entries(ARC_PATHS).map(([zone, path]) => (
          <Path
            key={zone}
            d={path}
            fill="none"
            stroke={typeof color === 'string' ? color : color[zone as Zone]}
            strokeWidth={15}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute'},
});
