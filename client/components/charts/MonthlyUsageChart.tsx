import { View } from 'react-native';

import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatDate } from '@/lib/date/formatDate';
import type { MonthlyUsage } from '@/lib/trends/treatments';
import { useColors } from '@/theme/useColors';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 2;
/** Keeps a month with one or two doses from filling the chart. */
const MIN_SCALE_DAY_COUNT = 8;
/** Six month names fit a 320-point screen up to this font scale. */
const MAX_FONT_SCALE = 1.2;

interface MonthlyUsageChartProps {
  months: MonthlyUsage[];
  accessibilityLabel: string;
}

export function MonthlyUsageChart({ months, accessibilityLabel }: MonthlyUsageChartProps) {
  const colors = useColors();
  const scaleDayCount = Math.max(MIN_SCALE_DAY_COUNT, ...months.map(({ dayCount }) => dayCount));
  return (
    <Row accessible role="img" aria-label={accessibilityLabel} align="flex-end">
      {months.map(({ monthStartDate, dayCount }) => (
        <Column key={monthStartDate} grow align="center" style={{ gap: 2, maxWidth: 64 }}>
          <Text variant="caption" weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {dayCount}
          </Text>
          <View
            style={{
              width: 26,
              height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * dayCount) / scaleDayCount),
              borderRadius: 6,
              backgroundColor: dayCount > 0 ? colors.success : colors.border,
            }}
          />
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={{ fontSize: 12 }}
          >
            {formatDate(monthStartDate, 'shortMonth')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
