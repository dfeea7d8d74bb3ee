import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { TREATMENT_SCHEDULE_LABELS } from '@/constants/tracking';
import { formatDate, formatTimeOfDay } from '@/lib/date/formatDate';
import { formatWeekday } from '@/lib/date/weekday';
import { getActiveReminderTime, getDoseWeekday } from '@/lib/treatment/schedule';
import type { Treatment, TreatmentSchedule } from '@/services/api/generated';

const SCHEDULE_ICONS: Record<TreatmentSchedule, IconName> = {
  daily: 'sun',
  weekly: 'repeat',
  as_needed: 'plus-circle',
};

interface TreatmentCardProps {
  treatment: Treatment;
  isTakenToday: boolean;
}

export function TreatmentCard({ treatment, isTakenToday }: TreatmentCardProps) {
  const navigation = useNavigation();
  const { id, name, dose, schedule, active, startDate, endDate } = treatment;
  const reminderTime = getActiveReminderTime(treatment);
  const startText = formatDate(startDate, 'short');
  const scheduleText =
    schedule === 'weekly'
      ? `Every ${formatWeekday(getDoseWeekday(treatment), 'weekday')}`
      : TREATMENT_SCHEDULE_LABELS[schedule];
  return (
    <Touchable
      role="button"
      onPress={() => navigation.navigate('TreatmentForm', { treatmentId: id })}
    >
      <Card>
        <ListRow
          isDense
          icon={active ? SCHEDULE_ICONS[schedule] : 'pause'}
          tone={active ? 'success' : 'neutral'}
          title={name}
          subtitle={dose ? `${dose} · ${scheduleText}` : scheduleText}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
        />
        <Row wrap style={{ gap: 6 }}>
          {isTakenToday && <Tag tone="success" icon="check" label="Taken today" />}
          {reminderTime ? <Tag icon="bell" label={formatTimeOfDay(reminderTime)} /> : null}
          <Tag
            label={
              !active && endDate
                ? `${startText} to ${formatDate(endDate, 'short')}`
                : `From ${startText}`
            }
          />
        </Row>
      </Card>
    </Touchable>
  );
}
