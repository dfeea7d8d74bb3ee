import { groupItems } from '@/lib/collection/groupItems';
import { MAX_PAIN } from '@/lib/trends/figures';
import type { HeatMapRow } from '@/lib/trends/heatMap';
import type { PainPoint } from '@/lib/trends/trends';
import type { CalendarDate } from '@/services/api/generated';

const BAR_WIDTH_RATIO = 0.7;
const MIN_LABELLED_MONTH_DAY_COUNT = 9;
const MIN_HEAT_MAP_COLUMN_COUNT = 28;
const MIN_PAIN_OPACITY = 0.12;

/** Coordinates in the plot area, from its top left corner. Axis labels go outside it. */
interface PainChartGeometry {
  /** One per logged day. A logged 0 is as tall as it is wide, so that it differs from a gap. */
  bars: { date: CalendarDate; pain: number; x: number; y: number; width: number; height: number }[];
  periodBands: { x: number; width: number }[];
  gridLines: { pain: number; y: number }[];
  /** `x` is the centre of the month's visible days. A month too narrow for a label has none. */
  monthLabels: { date: CalendarDate; x: number }[];
}

export function buildPainChartGeometry(
  points: readonly PainPoint[],
  { width, height }: { width: number; height: number },
): PainChartGeometry {
  const dayWidth = width / points.length;
  const barWidth = dayWidth * BAR_WIDTH_RATIO;
  const days = points.map((point, dayIndex) => ({ ...point, x: dayIndex * dayWidth }));
  const daysByMonth = groupItems(days, ({ date }) => date.slice(0, 'YYYY-MM'.length));
  return {
    bars: days.flatMap(({ date, pain, x }) => {
      if (pain === null) return [];
      const levelHeight = height / MAX_PAIN;
      const barHeight = pain === 0 ? Math.min(barWidth, levelHeight / 3) : pain * levelHeight;
      const barX = x + (dayWidth - barWidth) / 2;
      return { date, pain, x: barX, y: height - barHeight, width: barWidth, height: barHeight };
    }),
    periodBands: days.flatMap(({ isPeriod, x }, dayIndex) => {
      if (!isPeriod || days[dayIndex - 1]?.isPeriod) return [];
      const endX = days.slice(dayIndex).find((day) => !day.isPeriod)?.x ?? width;
      return { x, width: endX - x };
    }),
    gridLines: [0, MAX_PAIN / 2, MAX_PAIN].map((pain) => ({
      pain,
      y: height * (1 - pain / MAX_PAIN),
    })),
    monthLabels: [...daysByMonth.values()].flatMap((monthDays) => {
      const [firstDay] = monthDays;
      if (!firstDay || monthDays.length < MIN_LABELLED_MONTH_DAY_COUNT) return [];
      return { date: firstDay.date, x: firstDay.x + (monthDays.length * dayWidth) / 2 };
    }),
  };
}

/** The day under `x`, or the nearest one when `x` is outside the plot. */
export function findDayIndex(x: number, plotWidth: number, dayCount: number): number {
  return Math.min(dayCount - 1, Math.max(0, Math.floor((x / plotWidth) * dayCount)));
}

export function countHeatMapColumns(rows: readonly HeatMapRow[]): number {
  return Math.max(MIN_HEAT_MAP_COLUMN_COUNT, ...rows.map(({ cells }) => cells.length));
}

/** The fill opacity of a heat map cell. A logged 0 stays visible. */
export function getPainOpacity(pain: number): number {
  return MIN_PAIN_OPACITY + ((1 - MIN_PAIN_OPACITY) * pain) / MAX_PAIN;
}
