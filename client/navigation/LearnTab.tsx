import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { ScreenTitle } from '@/components/Heading';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useRefreshAll } from '@/hooks/useSync';
import { AdviceSection } from '@/screens/advice/AdviceSection';
import { QuizSection } from '@/screens/quiz/QuizSection';

import type { PatientTabParamList } from './types';

const SECTION_LABELS = { advice: 'Advice', quizzes: 'Quizzes' };

export function LearnTab({
  navigation,
  route,
}: BottomTabScreenProps<PatientTabParamList, 'Learn'>) {
  const refreshAll = useRefreshAll();
  const section = route.params?.section ?? 'advice';
  return (
    <Screen chrome="tabBar" onRefresh={refreshAll}>
      <ScreenTitle title="Learn" />
      <SegmentedControl
        labels={SECTION_LABELS}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      {section === 'advice' ? <AdviceSection /> : <QuizSection />}
    </Screen>
  );
}
