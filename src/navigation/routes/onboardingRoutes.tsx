import { PlanScreen } from '../../screens/onboarding/PlanScreen';
import { QuestionScreen } from '../../screens/onboarding/QuestionScreen';
import { WelcomeScreen } from '../../screens/onboarding/WelcomeScreen';
import { Stack } from '../stack';

export type OnboardingParams = {
  Welcome: undefined;
  OnboardingQuestion: { stepIndex: number };
  OnboardingPlan: undefined;
};

export const onboardingRoutes = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen
      name="OnboardingQuestion"
      component={QuestionScreen}
      getId={({ params }) => String(params.stepIndex)}
    />
    <Stack.Screen name="OnboardingPlan" component={PlanScreen} />
  </>
);
