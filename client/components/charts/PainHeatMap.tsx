import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { Row } from '@/components/Layout';
import { formatDate } from '@/lib/date/formatDate';
import { countHeatMapColumns, getPainOpacity } from '@/lib/summary/chartGeometry';
import { describeHeatMapRow } from '@/lib/summary/heatMapText';
import type { HeatMapRow } from '@/lib/trends/heatMap';
import { useColors } from '@/theme/useColors';

import { AxisLabel } from './AxisLabel';
import { LegendItem } from './LegendItem';

const MARGINS = { top: 20, right: 4, left: 52 };
const ROW_HEIGHT = 30;
const CELL_HEIGHT = 19;
const CELL_WIDTH_RATIO = 0.84;
const PERIOD_MARK_HEIGHT = 3;
const MIN_AXIS_LABEL_SPACING = 30;
const LEGEND_PAIN_LEVELS = [0, 3, 7, 10];

/** One row per cycle and one column per cycle day. */
export function PainHeatMap({ rows }: { rows: HeatMapRow[] }) {
  const [width, setWidth] = useState(0);
  const height = MARGINS.top + rows.length * ROW_HEIGHT;
  const columnCount = countHeatMapColumns(rows);
  const columnWidth = (width - MARGINS.left - MARGINS.right) / columnCount;
  const labelInterval = 7 * columnWidth < MIN_AXIS_LABEL_SPACING ? 14 : 7;
  const labelledDays = Array.from({ length: columnCount }, (_, index) => index + 1).filter(
    (dayNumber) => dayNumber === 1 || dayNumber % labelInterval === 0,
  );

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={rows.map(describeHeatMapRow).join(' ')}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {columnWidth > 0 && (
          <Svg aria-hidden width={width} height={height}>
            <AxisLabel text="Day" x={0} y={7} anchor="start" />
            {labelledDays.map((dayNumber) => (
              <AxisLabel
                key={dayNumber}
                text={String(dayNumber)}
                x={MARGINS.left + (dayNumber - 0.5) * columnWidth}
                y={7}
              />
            ))}
            {rows.map((row, rowIndex) => (
              <G
                key={row.startDate}
                transform={`translate(${MARGINS.left} ${MARGINS.top + rowIndex * ROW_HEIGHT})`}
              >
                <CycleCells row={row} columnWidth={columnWidth} />
              </G>
            ))}
          </Svg>
        )}
      </View>
      <Row aria-hidden wrap gap="md" justify="center" style={{ rowGap: 0 }}>
        <LegendItem
          label="Pain 0–10"
          color="chart"
          width={7}
          opacities={LEGEND_PAIN_LEVELS.map(getPainOpacity)}
        />
        <LegendItem label="Period" color="primary" height={PERIOD_MARK_HEIGHT} />
        <LegendItem label="Not logged" color="outline" width={3} height={3} />
      </Row>
    </>
  );
}

function CycleCells({ row, columnWidth }: { row: HeatMapRow; columnWidth: number }) {
  const colors = useColors();
  const cellWidth = columnWidth * CELL_WIDTH_RATIO;
  const periodLength = row.cells.filter(({ isPeriod }) => isPeriod).length;
  return (
    <>
      <AxisLabel
        text={formatDate(row.startDate, 'dayShortMonth')}
        x={-MARGINS.left}
        y={CELL_HEIGHT / 2}
        anchor="start"
      />
      {row.cells.map(({ date, pain }, dayIndex) => {
        const x = dayIndex * columnWidth;
        return pain === null ? (
          <Circle
            key={date}
            cx={x + cellWidth / 2}
            cy={CELL_HEIGHT / 2}
            r={0.9}
            fill={colors.outline}
          />
        ) : (
          <Rect
            key={date}
            x={x}
            width={cellWidth}
            height={CELL_HEIGHT}
            rx={cellWidth / 3}
            fill={colors.chart}
            fillOpacity={getPainOpacity(pain)}
          />
        );
      })}
      <Rect
        y={CELL_HEIGHT + 2}
        width={(periodLength - 1) * columnWidth + cellWidth}
        height={PERIOD_MARK_HEIGHT}
        rx={PERIOD_MARK_HEIGHT / 2}
        fill={colors.primary}
      />
    </>
  );
}
