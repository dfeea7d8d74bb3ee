import { CLOSABLE_OPTIONS } from '@/navigation/screenOptions';
import { Stack } from '@/navigation/stack';
import { QuizScreen } from '@/screens/quiz/QuizScreen';

export const quizRoutes = (
  <Stack.Screen name="Quiz" component={QuizScreen} options={CLOSABLE_OPTIONS} />
);
