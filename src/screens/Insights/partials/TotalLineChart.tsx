import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Polygon, Polyline} from 'react-native-svg';
import {AppText} from '@components/atoms/AppText';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import {useTheme} from '@context/theme';
import type {IsoMonth} from '@ledger/dates';
import {listMonthsEndingAt} from '@ledger/monthWindows';
import {
  HISTORY_MONTH_COUNT,
  type MonthEndTotal,
} from '@services/zoneTotalHistory';
import {
  getAreaPoints,
  getAxisRange,
  getLinePoints,
  toSvgPoints,
} from '../chartGeometry';
import {describeHistory} from '../mappers';

const HEIGHT = 150;
/** The margins above and below the line hold the labels of its extremes. */
const PLOT = {top: 24, bottom: HEIGHT - 26, columnCount: HISTORY_MONTH_COUNT};
const MAX_LABEL_FONT_SCALE = 1.25;

interface TotalLineChartProps {
  history: readonly MonthEndTotal[];
  lastMonth: IsoMonth;
  selectedMonth: IsoMonth;
}

export function TotalLineChart({
  history,
  lastMonth,
  selectedMonth,
}: TotalLineChartProps) {
  const {t} = useTranslation();
  const {colors, fills} = useTheme();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const totals = history.map(({total}) => total);
  const points = getLinePoints(totals, {...PLOT, width});
  const selectedPoint =
    points[history.findIndex(({month}) => month === selectedMonth)];
  const {minimum, maximum} = getAxisRange(totals);
  const labelProps = {
    variant: 'small',
    color: 'textMuted',
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={describeHistory(history, formatter, t)}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={HEIGHT}>
        {[PLOT.top, PLOT.bottom].map(y => (
          <Line key={y} x2={width} y1={y} y2={y} stroke={colors.surfaceMuted} />
        ))}
        <Polygon
          points={toSvgPoints(getAreaPoints(points, PLOT.bottom))}
          fill={fills.balance}
          fillOpacity={0.14}
        />
        <Polyline
          points={toSvgPoints(points)}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {selectedPoint && (
          <Circle
            cx={selectedPoint.x}
            cy={selectedPoint.y}
            r={5}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={3}
          />
        )}
      </Svg>
      {minimum < maximum && (
        <>
          <AppText {...labelProps} style={styles.maximum}>
            {formatter.formatAmount(maximum)}
          </AppText>
          <AppText {...labelProps} style={styles.minimum}>
            {formatter.formatAmount(minimum)}
          </AppText>
        </>
      )}
      <View style={styles.months}>
        {listMonthsEndingAt(lastMonth, HISTORY_MONTH_COUNT).map(month => (
          <AppText
            key={month}
            {...labelProps}
            color={month === selectedMonth ? 'text' : 'textMuted'}
            align="center"
            style={[
              styles.month,
              month === selectedMonth && styles.selectedMonth,
            ]}>
            {formatter.formatShortMonth(month).charAt(0)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  maximum: {position: 'absolute', top: 0},
  minimum: {position: 'absolute', top: PLOT.bottom + 6},
  months: {flexDirection: 'row', paddingVertical: SPACING.tiny},
  month: {flex: 1},
  selectedMonth: {fontWeight: '700'},
});
