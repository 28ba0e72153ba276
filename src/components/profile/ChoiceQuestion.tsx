import { useState, type ReactNode } from 'react';
import { FieldError } from '../ui/FieldError';
import { OptionList, type ListOption } from '../ui/OptionList';
import { QuestionLayout, type QuestionProps } from './QuestionLayout';

interface ChoiceQuestionProps<Value> extends Omit<QuestionProps, 'answers' | 'onSubmit'> {
  question: string;
  hint: string;
  options: readonly ListOption<Value>[];
  initialValue: Value | undefined;
  onSubmitValue: (value: Value) => unknown;
}

export function ChoiceQuestion<Value extends string>(props: ChoiceQuestionProps<Value>): ReactNode {
  const { options, initialValue, onSubmitValue, ...layoutProps } = props;
  const [value, setValue] = useState(initialValue);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  function submitValue(): unknown {
    return value === undefined ? setWasSubmitted(true) : onSubmitValue(value);
  }

  return (
    <QuestionLayout {...layoutProps} isDirty={value !== initialValue} onPressSubmit={submitValue}>
      {wasSubmitted && value === undefined && <FieldError message="Choose one to continue" />}
      <OptionList
        accessibilityLabel={props.question}
        options={options}
        value={value}
        onChange={setValue}
      />
    </QuestionLayout>
  );
}
