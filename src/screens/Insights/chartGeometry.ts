import type {Hundredths} from '@ledger/money';

/** Keeps a small amount visible beside a large one. */
const MIN_BAR_HEIGHT = 4;

interface Point {
  x: number;
  y: number;
}

interface LinePlot {
  width: number;
  /** Where the ends of the axis are drawn. */
  top: number;
  bottom: number;
  columnCount: number;
}

/** An amount that is not positive has no bar. */
export function getBarHeight(
  amount: Hundredths,
  maxAmount: Hundredths,
  maxHeight: number,
): number {
  return amount > 0
    ? Math.max((amount / maxAmount) * maxHeight, MIN_BAR_HEIGHT)
    : 0;
}

/** The axis includes zero, so a small change is drawn as a small one. */
export function getAxisRange(values: readonly Hundredths[]) {
  return {minimum: Math.min(0, ...values), maximum: Math.max(0, ...values)};
}

/** Centres `values` in the last columns. */
export function getLinePoints(
  values: readonly Hundredths[],
  {width, top, bottom, columnCount}: LinePlot,
): Point[] {
  const {minimum, maximum} = getAxisRange(values);
  const spread = maximum - minimum;
  const firstColumn = columnCount - values.length;
  return values.map((value, index) => {
    const heightRatio = spread === 0 ? 0 : (value - minimum) / spread;
    return {
      x: ((firstColumn + index + 0.5) * width) / columnCount,
      y: bottom - heightRatio * (bottom - top),
    };
  });
}

/** Returns the points of the polygon between the line and `baselineY`. */
export function getAreaPoints(
  line: readonly Point[],
  baselineY: number,
): Point[] {
  return [...line, ...line.map(({x}) => ({x, y: baselineY})).reverse()];
}

export function toSvgPoints(points: readonly Point[]): string {
  return points.map(({x, y}) => `${x},${y}`).join(' ');
}
