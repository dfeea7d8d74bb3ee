import { useNavigation } from '@react-navigation/native';

import { Chip } from '@/components/Chip';
import { ChipRadioGroup } from '@/components/ChipRadioGroup';
import { Row } from '@/components/Layout';
import {
  ACTIVITY_IMPACT_LABELS,
  ACTIVITY_IMPACTS,
  PAIN_LOCATION_LABELS,
  PAIN_LOCATIONS,
  SYMPTOM_LABELS,
} from '@/constants/tracking';
import { usePremiumGate } from '@/hooks/useSubscription';
import type { DayFields } from '@/lib/cycle/loggedDay';
import type { DayDose } from '@/lib/treatment/doses';
import type { CycleDay, Symptom } from '@/services/api/generated';

import { FlowPicker } from './FlowPicker';
import { LogSection } from './LogSection';
import { MultiSelectSection } from './MultiSelectSection';
import { PainPicker } from './PainPicker';

interface DayLogFieldsProps {
  day: CycleDay;
  doses: DayDose[];
  symptomOrder: Symptom[];
  /** Receives only the field that changed. */
  onChange: (fields: DayFields) => void;
  onToggleDose: (dose: DayDose) => void;
}

export function DayLogFields({
  day,
  doses,
  symptomOrder,
  onChange,
  onToggleDose,
}: DayLogFieldsProps) {
  const navigation = useNavigation();
  const runIfEntitled = usePremiumGate();
  return (
    <>
      <FlowPicker value={day.flow ?? null} onChange={(flow) => onChange({ flow })} />
      <PainPicker value={day.pain ?? null} onChange={(pain) => onChange({ pain })} />
      <MultiSelectSection
        title="Symptoms"
        pluralNoun="symptoms"
        options={symptomOrder}
        collapsedCount={5}
        labels={SYMPTOM_LABELS}
        values={day.symptoms ?? []}
        onChange={(symptoms) => onChange({ symptoms })}
      />
      <LogSection title="Treatments taken">
        <Row wrap gap="sm">
          {doses.map((dayDose) => (
            <Chip
              key={dayDose.treatment.id}
              role="checkbox"
              label={`${dayDose.treatment.name} ${dayDose.dose}`.trim()}
              isSelected={dayDose.isTaken}
              onPress={() => onToggleDose(dayDose)}
            />
          ))}
          <Chip
            role="button"
            icon="plus"
            label="Add"
            accessibilityLabel="Add a treatment"
            onPress={() => runIfEntitled(() => navigation.navigate('TreatmentForm'))}
          />
        </Row>
      </LogSection>
      <MultiSelectSection
        title="Where does it hurt?"
        pluralNoun="places"
        options={PAIN_LOCATIONS}

        labels={PAIN_LOCATION_LABELS}
        values={day.painLocations ?? []}
        onChange={(painLocations) => onChange({ painLocations })}
      />
      <LogSection title="Effect on your day">
        <ChipRadioGroup
          accessibilityLabel="Effect on your day"
          options={ACTIVITY_IMPACTS}
          labels={ACTIVITY_IMPACT_LABELS}
          value={day.activityImpact}
          onPress={(impact) =>
            onChange({ activityImpact: impact === day.activityImpact ? null : impact })
          }
        />
      </LogSection>
    </>
  );
}
