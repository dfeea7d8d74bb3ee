import { Button } from '@/components/Button';
import { Disclaimer } from '@/components/Disclaimer';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { formatCount } from '@/lib/text/formatCount';
import type { QuestionnaireVersion } from '@/services/api/generated';

const QUESTIONS_PER_MINUTE = 8;

const INTROS = {
  wellness: {
    illustration: 'questionnaire',
    title: 'How are your periods, really?',
    message:
      'A quick check of how pain and bleeding affect your life, even if your periods have stopped.',
  },
  risk: {
    illustration: 'score',
    title: 'A closer look at your symptoms',
    message:
      'Your answers give a score from 0 to 100 that you can discuss with a midwife or doctor.',
  },
} as const;

interface IntroPageProps {
  questionnaire: QuestionnaireVersion;
  hasDraft: boolean;
  onStart: () => void;
}

export function IntroPage({ questionnaire, hasDraft, onStart }: IntroPageProps) {
  const questionCount = questionnaire.questions.length;
  return (
    <Screen footer={<Button label={hasDraft ? 'Continue' : 'Start'} onPress={onStart} />}>
      <EmptyState {...INTROS[questionnaire.kind]} />
      <ListCard>
        <ListRow
          icon="clock"
          title={`About ${formatCount(Math.ceil(questionCount / QUESTIONS_PER_MINUTE), 'minute')}`}
          subtitle={`${formatCount(questionCount, 'question')}, one tap each`}
        />
        <ListRow
          icon="pause"
          tone="success"
          title="Stop whenever you like"
          subtitle="Your answers are saved as you go"
        />
        <ListRow
          icon="lock"
          tone="warning"
          title="Private"
          subtitle="Shared only with a midwife you book"
        />
      </ListCard>
      <Disclaimer />
    </Screen>
  );
}
