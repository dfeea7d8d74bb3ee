import { useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import { Row } from '@/components/Layout';
import { formatDate } from '@/lib/date/formatDate';
import { buildPainChartGeometry, findDayIndex } from '@/lib/summary/chartGeometry';
import type { PainPoint } from '@/lib/trends/trends';
import { useColors } from '@/theme/useColors';

import { AxisLabel } from './AxisLabel';
import { LegendItem } from './LegendItem';

const PLOT_HEIGHT = 120;
const MARGINS = { top: 10, right: 4, bottom: 22, left: 22 };
const CHART_HEIGHT = MARGINS.top + PLOT_HEIGHT + MARGINS.bottom;
const PERIOD_OPACITY = 0.2;

interface PainChartProps {
  points: PainPoint[];
  selectedIndex: number;
  onSelect: (dayIndex: number) => void;
}

/** One bar per logged day. A tap or a horizontal drag selects a day. */
export function PainChart({ points, selectedIndex, onSelect }: PainChartProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const plotWidth = width - MARGINS.left - MARGINS.right;
  const cursorX = ((selectedIndex + 0.5) * plotWidth) / points.length;
  const selectTouchedDay = ({ nativeEvent }: GestureResponderEvent) =>
    onSelect(findDayIndex(nativeEvent.locationX - MARGINS.left, plotWidth, points.length));

  return (
    <>
      <View
        accessible
        role="img"
        aria-label="Chart of daily pain"
        style={{ height: CHART_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderMove={selectTouchedDay}
        onResponderRelease={selectTouchedDay}
      >
        {/* locationX is relative to the touched view, so no shape may be a touch target. */}
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          {plotWidth > 0 && (
            <Svg width={width} height={CHART_HEIGHT}>
              <G transform={`translate(${MARGINS.left} ${MARGINS.top})`}>
                <Line
                  x1={cursorX}
                  x2={cursorX}
                  y1={-4}
                  y2={PLOT_HEIGHT}
                  stroke={colors.text}
                  strokeDasharray="2 3"
                />
                <Circle cx={cursorX} cy={-6} r={3.5} fill={colors.text} />
                <PainPlot points={points} width={plotWidth} />
              </G>
            </Svg>
          )}
        </View>
      </View>
      <Row aria-hidden wrap gap="md" justify="center" style={{ rowGap: 0 }}>
        <LegendItem label="Pain" color="chart" width={3} />
        <LegendItem label="No pain" color="success" width={4} height={4} />
        {points.some(({ isPeriod }) => isPeriod) && (
          <LegendItem label="Period" color="primary" opacities={[PERIOD_OPACITY]} />
        )}
      </Row>
    </>
  );
}

function PainPlot({ points, width }: { points: PainPoint[]; width: number }) {
  const colors = useColors();
  const geometry = buildPainChartGeometry(points, { width, height: PLOT_HEIGHT });
  return (
    <>
      {geometry.gridLines.map(({ pain, y }) => (
        <G key={pain}>
          <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
          <AxisLabel text={String(pain)} x={-7} y={y} anchor="end" />
        </G>
      ))}
      {geometry.periodBands.map((band) => (
        <Rect
          key={band.x}
          {...band}
          height={PLOT_HEIGHT}
          rx={4}
          fill={colors.primary}
          fillOpacity={PERIOD_OPACITY}
        />
      ))}
      {geometry.bars.map(({ date, pain, ...frame }) => (
        <Rect
          key={date}
          {...frame}
          rx={frame.width / 2}
          fill={pain === 0 ? colors.success : colors.chart}
        />
      ))}
      {geometry.monthLabels.map(({ date, x }) => (
        <AxisLabel key={date} text={formatDate(date, 'shortMonth')} x={x} y={PLOT_HEIGHT + 14} />
      ))}
    </>
  );
}
