import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { formatTimeOfDay } from '@/lib/date/formatDate';
import { describeSchedule, describeTreatmentDates } from '@/lib/summary/treatmentText';
import { getActiveReminderTime } from '@/lib/treatment/schedule';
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
  const { id, name, schedule, active } = treatment;
  const reminderTime = getActiveReminderTime(treatment);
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
          subtitle={describeSchedule(treatment)}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
        />
        <Row wrap style={{ gap: 6 }}>
          {isTakenToday && <Tag tone="success" icon="check" label="Taken today" />}
          {reminderTime ? <Tag icon="bell" label={formatTimeOfDay(reminderTime)} /> : null}
          <Tag label={describeTreatmentDates(treatment)} />
        </Row>
      </Card>
    </Touchable>
  );
}
