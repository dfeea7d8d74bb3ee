import { QUESTIONNAIRE_NAMES } from '@/constants/screening';
import { CLOSABLE_OPTIONS } from '@/navigation/screenOptions';
import { Stack } from '@/navigation/stack';
import { UrgentCareScreen } from '@/screens/advice/UrgentCareScreen';
import { QuestionnaireScreen } from '@/screens/screening/QuestionnaireScreen';
import { ResultAnswersScreen } from '@/screens/screening/ResultAnswersScreen';
import { ResultHistoryScreen } from '@/screens/screening/ResultHistoryScreen';
import { ResultScreen } from '@/screens/screening/ResultScreen';
import { PaywallScreen } from '@/screens/subscription/PaywallScreen';

export const screeningRoutes = (
  <>
    <Stack.Screen
      name="Questionnaire"
      component={QuestionnaireScreen}
      options={({ route }) => ({
        ...CLOSABLE_OPTIONS,
        title: QUESTIONNAIRE_NAMES[route.params.kind],
      })}
    />
    <Stack.Screen
      name="Result"
      component={ResultScreen}
      options={{ ...CLOSABLE_OPTIONS, title: 'Your result' }}
    />
    <Stack.Screen
      name="ResultAnswers"
      component={ResultAnswersScreen}
      options={{ title: 'Your answers' }}
    />
    <Stack.Screen
      name="ResultHistory"
      component={ResultHistoryScreen}
      options={{ title: 'Your scores' }}
    />
    <Stack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{ headerShown: false, presentation: 'fullScreenModal' }}
    />
    <Stack.Screen
      name="UrgentCare"
      component={UrgentCareScreen}
      options={{ ...CLOSABLE_OPTIONS, title: 'When to get help now' }}
    />
  </>
);
