import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { ActivityLevelQuestion } from '../../components/profile/ActivityLevelQuestion';
import { BirthYearQuestion } from '../../components/profile/BirthYearQuestion';
import { CurrentWeightQuestion } from '../../components/profile/CurrentWeightQuestion';
import { GoalWeightQuestion } from '../../components/profile/GoalWeightQuestion';
import { HeightQuestion } from '../../components/profile/HeightQuestion';
import { SexQuestion } from '../../components/profile/SexQuestion';
import { ProgressBar } from '../../components/ui/ProgressBar';
import type { OnboardingAnswers } from '../../domain/profile/onboardingAnswers';
import { useOnboardingAnswers } from '../../hooks/useOnboardingAnswers';
import type { ScreenProps } from '../../navigation/routeParams';
import { useOnboardingStore } from '../../stores/onboardingStore';

const QUESTIONS = [
  SexQuestion,
  BirthYearQuestion,
  HeightQuestion,
  CurrentWeightQuestion,
  GoalWeightQuestion,
  ActivityLevelQuestion,
];

export function QuestionScreen({
  route,
  navigation,
}: ScreenProps<'OnboardingQuestion'>): ReactNode {
  const { stepIndex } = route.params;
  const stepNumber = stepIndex + 1;
  const answers = useOnboardingAnswers();
  const Question = QUESTIONS[stepIndex];
  if (Question === undefined) {
    throw new RangeError(`stepIndex must be below ${QUESTIONS.length}, received ${stepIndex}`);
  }

  function submitAnswer(changes: Partial<OnboardingAnswers>): void {
    Keyboard.dismiss();
    useOnboardingStore.setState(changes);
    if (stepNumber === QUESTIONS.length) navigation.navigate('OnboardingPlan');
    else navigation.navigate('OnboardingQuestion', { stepIndex: stepIndex + 1 });
  }

  return (
    <Question
      headerTitle={
        <View
          accessible
          role="progressbar"
          aria-label={`Step ${stepNumber} of ${QUESTIONS.length}`}
        >
          <ProgressBar fraction={stepNumber / QUESTIONS.length} color="primary" />
        </View>
      }
      submitLabel="Continue"
      answers={answers}
      onSubmit={submitAnswer}
    />
  );
}
