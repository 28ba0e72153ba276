import { parseRows } from '../../../test/weightCsv';
import { inferDateOrder, inferUnit } from './fileFormat';

test.each([
  [['188'], ['kg', 'lb']],
  [
    ['80', '80', '400'],
    ['kg', 'lb'],
  ],
  [['360', '355', '349'], 'lb'],
  [['41', '42'], 'kg'],
])('the weights %j have the unit %j', async (weightTexts, expected) => {
  const lines = weightTexts.map((text) => `2027-01-05,${text}`);

  const { value, question } = inferUnit(await parseRows(['Date,Weight', ...lines].join('\n')));

  expect(value ?? question.options).toEqual(expected);
});

test.each([
  [['05/01/2026'], ['dayFirst', 'monthFirst']],
  [['05/01/2026', '17/04/2026'], 'dayFirst'],
  [['05/01/2026', '04/17/2026'], 'monthFirst'],
  [['05/05/2026'], 'dayFirst'],
  [['3.11.2026'], 'dayFirst'],
  [['26-01-05'], ['dayFirst', 'yearFirst']],
  [
    ['05/01/2026', '17/04/2026', '04/18/2026'],
    ['dayFirst', 'monthFirst', 'yearFirst'],
  ],
])('the dates %j have the order %j', async (dateTexts, expected) => {
  const lines = dateTexts.map((text) => `${text},80`);

  const { value, question } = inferDateOrder(await parseRows(['Date,kg', ...lines].join('\n')));

  expect(value ?? question.options).toEqual(expected);
});
