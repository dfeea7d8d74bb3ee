import { useLayoutEffect } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { SectionMeters } from '@/components/summary/SectionMeters';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useIsCompact } from '@/components/useIsCompact';
import { BAND_EXPLANATIONS, BAND_LABELS, BAND_TONES, RESULT_NAMES } from '@/constants/screening';
import { useDraft, useOpenQuestionnaire } from '@/hooks/useQuestionnaire';
import { useResultQuery } from '@/hooks/useResults';
import { useIsEntitled } from '@/hooks/useSubscription';
import { formatDate } from '@/lib/date/formatDate';
import type { ScreeningResult } from '@/lib/screening/results';
import type { ScreenProps } from '@/navigation/types';

import { FlaggedAnswersCard } from './FlaggedAnswersCard';
import { ScoreGauge } from './ScoreGauge';

export function ResultScreen({ route, navigation }: ScreenProps<'Result'>) {
  const resultQuery = useResultQuery(route.params.submissionId);
  return (
    <ScreenQueryBoundary query={resultQuery} skeleton={[340, 180]}>
      {(result) => <ResultDetails result={result} navigation={navigation} />}
    </ScreenQueryBoundary>
  );
}

function ResultDetails({
  result,
  navigation,
}: { result: ScreeningResult } & Pick<ScreenProps<'Result'>, 'navigation'>) {
  const { kind, band } = result;
  const openQuestionnaire = useOpenQuestionnaire();
  const isCompact = useIsCompact();
  const isEntitled = useIsEntitled();
  const hasDraft = useDraft(kind) !== undefined;
  const offersRiskScore = kind === 'wellness' && band !== 'low';
  const openBooking = () => navigation.navigate('Booking');
  useLayoutEffect(
    () => navigation.setOptions({ title: `Your ${RESULT_NAMES[kind].toLowerCase()}` }),
    [navigation, kind],
  );
  const adviceButton = (
    <Button
      variant={isCompact ? 'secondary' : 'plain'}
      size="small"
      label="See your advice"
      onPress={() =>
        navigation.popTo('PatientTabs', { screen: 'Learn', params: { section: 'advice' } })
      }
    />
  );

  return (
    <Screen
      footer={
        <>
          {offersRiskScore ? (
            <Button
              label="Get your risk score"
              icon={isEntitled ? undefined : 'lock'}
              onPress={() => openQuestionnaire('risk')}
            />
          ) : (
            <Button label="Book a consultation" onPress={openBooking} />
          )}
          {!isCompact && adviceButton}
        </>
      }
    >
      <Card align="center" gap="sm">
        <ScoreGauge score={result.score} bandCuts={result.bandCuts} />
        <Tag label={BAND_LABELS[kind][band]} tone={BAND_TONES[band]} />
        <Text align="center">{BAND_EXPLANATIONS[kind][band]}</Text>
        <Text variant="caption" color="textSecondary" align="center">
          {formatDate(result.submittedAt, 'full')}
          {isCompact ? '\n' : ' · '}Questionnaire version {result.version}
        </Text>
      </Card>
      <Disclaimer />
      {isCompact && adviceButton}
      {result.shouldSeeProfessional && <FlaggedAnswersCard answers={result.answerDetails} />}
      {offersRiskScore && (
        <ListCard>
          <ListRow
            icon="heart"
            title="Book a consultation"
            subtitle="No risk score needed"
            onPress={openBooking}
          />
        </ListCard>
      )}
      <Card>
        <Text role="heading" variant="subheading">
          What shaped your {kind === 'risk' ? 'score' : 'result'}
        </Text>
        <SectionMeters sections={result.sections} />
        <Text variant="caption" color="textSecondary">
          These points add up what you reported. They are not the chance that you have
          endometriosis. Questions that do not apply to you, on periods or sex for example, add no
          points, so the number can understate your symptoms.
        </Text>
      </Card>
      <ListCard>
        <ListRow
          icon="list"
          title="Your answers"
          onPress={() => navigation.navigate('ResultAnswers', { submissionId: result.id })}
        />
        <ListRow
          icon="refresh-cw"
          title={hasDraft ? 'Continue your retake' : 'Take it again'}
          onPress={() => openQuestionnaire(kind)}
        />
      </ListCard>
    </Screen>
  );
}
