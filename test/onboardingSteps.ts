import { fillField, pressButton, pressControl } from './renderApp';

const ANSWER_STEPS = [
  () => pressControl('radio', 'Female'),
  () => fillField('Birth year', '1990'),
  () => fillField('Height', '165'),
  () => fillField('Current weight', '70'),
  () => fillField('Goal weight', '62'),
  () => pressControl('radio', 'Moderately active'),
];

/** From the welcome screen, answers the first `questionCount` questions. */
export async function answerQuestions(questionCount = ANSWER_STEPS.length) {
  await pressButton('Get started');
  for (const enterAnswer of ANSWER_STEPS.slice(0, questionCount)) {
    await enterAnswer();
    await pressButton('Continue');
  }
}
