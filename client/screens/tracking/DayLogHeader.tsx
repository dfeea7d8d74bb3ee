import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useIsCompact } from '@/components/useIsCompact';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useSync';
import { formatDate } from '@/lib/date/formatDate';
import type { CalendarDate } from '@/services/api/generated';

/** The header does not scroll, so larger text would leave little room for the fields. */
const MAX_FONT_SCALE = 1.3;

interface DayLogHeaderProps {
  date: CalendarDate;
  cycleDayNumber: number | null;
  isSaved: boolean;
}

export function DayLogHeader({ date, cycleDayNumber, isSaved }: DayLogHeaderProps) {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const savedText = useIsOnline() ? 'Saved' : 'Saved offline';
  const dayText = cycleDayNumber ? `Cycle day ${cycleDayNumber}` : 'Day log';
  return (
    <Row gap="md" style={{ paddingTop: SPACING.sm, paddingBottom: SPACING.xs }}>
      <Column grow>
        <Text
          role="heading"
          variant={isCompact ? 'subheading' : 'heading'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDate(date, 'weekdayDayMonth')}
        </Text>
        {/* One line, so that the fields do not move when savedText appears. */}
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {isSaved ? `${dayText} · ${savedText}` : dayText}
        </Text>
      </Column>
      <Button label="Done" size="small" onPress={navigation.goBack} />
    </Row>
  );
}
