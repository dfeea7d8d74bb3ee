import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
  ACTIVITY_IMPACT_LABELS,
  FLOW_LABELS,
  PAIN_LOCATION_LABELS,
  SYMPTOM_LABELS,
} from '@/constants/tracking';
import { isLoggedDay } from '@/lib/cycle/loggedDay';
import type { DayDose } from '@/lib/treatment/doses';
import type { CycleDay } from '@/services/api/generated';

interface TodaySummaryCardProps {
  day: CycleDay;
  doses: DayDose[];
  cycleDayNumber: number | null;
}

export function TodaySummaryCard({ day, doses, cycleDayNumber }: TodaySummaryCardProps) {
  const navigation = useNavigation();
  const takenDoses = doses.filter(({ isTaken }) => isTaken);
  const hasEntry = isLoggedDay(day) || takenDoses.length > 0;
  return (
    <Touchable role="button" onPress={() => navigation.navigate('DayLog', { date: day.date })}>
      <Card gap={hasEntry ? 'sm' : 'xs'}>
        <Row gap="md">
          <Text grow variant="subheading">
            {cycleDayNumber ? `Today · cycle day ${cycleDayNumber}` : 'Today'}
          </Text>
          <Icon name={hasEntry ? 'edit-2' : 'plus'} size={18} />
        </Row>
        {hasEntry ? (
          <DayTags day={day} takenDoses={takenDoses} />
        ) : (
          <Text variant="caption" color="textSecondary">
            Nothing logged yet. Add how you feel.
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

function DayTags({ day, takenDoses }: { day: CycleDay; takenDoses: DayDose[] }) {
  const { flow, pain, symptoms = [], painLocations = [], activityImpact, note } = day;
  return (
    <Row wrap style={{ gap: 6 }}>
      {flow && (
        <Tag tone="primary" label={flow === 'none' ? 'No flow' : `${FLOW_LABELS[flow]} flow`} />
      )}
      {typeof pain === 'number' && <Tag label={`Pain ${pain}`} />}
      {symptoms.map((symptom) => (
        <Tag key={symptom} label={SYMPTOM_LABELS[symptom]} />
      ))}
      {painLocations.map((painLocation) => (
        <Tag key={painLocation} label={PAIN_LOCATION_LABELS[painLocation]} />
      ))}
      {activityImpact && (
        <Tag
          label={
            activityImpact === 'none' ? 'Day as usual' : ACTIVITY_IMPACT_LABELS[activityImpact]
          }
        />
      )}
      {note ? <Tag icon="file-text" label="Note" /> : null}
      {takenDoses.map(({ treatment }) => (
        <Tag key={treatment.id} tone="success" label={treatment.name} />
      ))}
    </Row>
  );
}
