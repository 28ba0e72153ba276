import { changeScheduleDate } from './entrySchedule';

const [YESTERDAY, TODAY, TOMORROW] = ['2027-01-08', '2027-01-09', '2027-01-10'];

test.each([
  ['plans an entry that moves into the future', TODAY, TOMORROW, 'eaten', 'eaten', 'planned'],
  ['restores the status of an entry that moves back', TOMORROW, TODAY, 'planned', 'eaten', 'eaten'],
  ['does not mark a moved plan as eaten', TOMORROW, TODAY, 'planned', 'planned', 'planned'],
  ['keeps the chosen status among past dates', TODAY, YESTERDAY, 'planned', 'eaten', 'planned'],
] as const)('changeScheduleDate %s', (_, date, nextDate, status, initialStatus, expectedStatus) => {
  const schedule = { date, meal: 'lunch', status } as const;

  expect(changeScheduleDate(schedule, nextDate, { today: TODAY, initialStatus })).toEqual({
    date: nextDate,
    meal: 'lunch',
    status: expectedStatus,
  });
});
