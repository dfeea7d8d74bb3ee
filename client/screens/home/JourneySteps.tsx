import { useNavigation } from '@react-navigation/native';

import { ProgressFlower } from '@/components/artwork/Flower';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionTitle } from '@/components/Heading';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useOpenQuestionnaire } from '@/hooks/useQuestionnaire';
import { useResultsQuery } from '@/hooks/useResults';
import { type Journey, STEP_IDS, type StepId } from '@/lib/journey/buildJourney';
import type { QuestionnaireKind } from '@/services/api/generated';

import { NextStepCard, StepCard } from './StepCard';

export function JourneySteps({ journey: { statuses, nextStepId } }: { journey: Journey }) {
  const navigation = useNavigation();
  const openQuestionnaire = useOpenQuestionnaire();
  const results = useResultsQuery().data;
  const doneCount = STEP_IDS.filter((stepId) => statuses[stepId] === 'done').length;

  function openScreening(kind: QuestionnaireKind) {
    const latestResult = results?.find((result) => result.kind === kind);
    if (latestResult) navigation.navigate('Result', { submissionId: latestResult.id });
    else openQuestionnaire(kind);
  }

  const openCareTab = () => navigation.navigate('PatientTabs', { screen: 'Care' });
  const stepActions: Record<StepId, () => void> = {
    wellness: () => openScreening('wellness'),
    risk: () => openScreening('risk'),
    consultation:
      statuses.consultation === 'available' ? () => navigation.navigate('Booking') : openCareTab,
    exams: () => navigation.navigate('ExamList'),
    advice: () =>
      navigation.navigate('PatientTabs', { screen: 'Learn', params: { section: 'advice' } }),
  };

  return (
    <Column gap="sm">
      <SectionTitle
        isOnHero
        title="Your journey"
        action={
          <Row gap="md">
            <Text variant="caption" color="onHeroSecondary">
              {doneCount} of {STEP_IDS.length} done
            </Text>
            <ProgressFlower size={36} filledPetalCount={doneCount} />
          </Row>
        }
      />
      {!nextStepId && (
        <Card>
          <ListRow
            isDense
            icon="award"
            tone="accent"
            title={
              doneCount === STEP_IDS.length ? 'All five steps are done' : 'Every free step is done'
            }
            subtitle="Take your record to your next appointment."
          />
          <Button
            label="Open your record"
            onPress={() => navigation.navigate('PatientTabs', { screen: 'Record' })}
          />
        </Card>
      )}
      {STEP_IDS.map((stepId, index) => {
        const Step = stepId === nextStepId ? NextStepCard : StepCard;
        return (
          <Step
            key={stepId}
            stepId={stepId}
            stepNumber={index + 1}
            status={statuses[stepId]}
            onPress={stepActions[stepId]}
          />
        );
      })}
    </Column>
  );
}
