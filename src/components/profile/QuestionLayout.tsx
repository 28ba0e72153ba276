import { useEffect, type ReactNode } from 'react';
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
  /** Reports whether the question holds an edit that is not submitted. */
  onDirtyChange?: (isDirty: boolean) => void;
}

interface QuestionLayoutProps extends Omit<QuestionProps, 'answers' | 'onSubmit'> {
  question: string;
  hint: string;
  isDirty?: boolean;
  onPressSubmit: PressHandler;
  children: ReactNode;
}

export function QuestionLayout(props: QuestionLayoutProps): ReactNode {
  const { headerTitle, submitLabel, question, hint, onPressSubmit, children } = props;
  const { isDirty = false, onDirtyChange } = props;
  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);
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
