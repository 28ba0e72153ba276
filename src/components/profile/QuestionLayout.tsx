import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OnboardingAnswers, PartialAnswers } from '../../domain/profile/onboardingAnswers';
import { Button } from '../ui/Button';
import type { PressHandler } from '../ui/PressableScale';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

/** The props of every profile question. Onboarding and Settings show the same questions. */
export interface QuestionProps {
  headerTitle: ReactNode;
  submitLabel: string;
  answers: PartialAnswers;
  onSubmit: (changes: Partial<OnboardingAnswers>) => unknown;
}

interface QuestionLayoutProps extends Pick<QuestionProps, 'headerTitle' | 'submitLabel'> {
  question: string;
  hint: string;
  onPressSubmit: PressHandler;
  children: ReactNode;
}

export function QuestionLayout(props: QuestionLayoutProps): ReactNode {
  const { headerTitle, submitLabel, question, hint, onPressSubmit, children } = props;
  return (
    <Screen title={headerTitle} footer={<Button label={submitLabel} onPress={onPressSubmit} />}>
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {question}
        </Text>
        <Text color="onSurfaceVariant">{hint}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 8, paddingHorizontal: 4, paddingTop: 16, paddingBottom: 12 },
});
