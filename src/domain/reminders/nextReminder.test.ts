import { findNextReminder } from './nextReminder';
import { DEFAULT_REMINDER_SETTINGS } from './reminderSettings';

test.each([
  { currentClockTime: '07:00', time: '09:00', isTomorrow: false },
  { currentClockTime: '14:20', time: '15:00', isTomorrow: false },
  { currentClockTime: '15:00', time: '16:00', isTomorrow: false },
  { currentClockTime: '22:00', time: '09:00', isTomorrow: true },
])('at $currentClockTime the next reminder is at $time', ({ currentClockTime, ...expected }) => {
  expect(findNextReminder(DEFAULT_REMINDER_SETTINGS, false, currentClockTime)).toEqual(expected);
});

test('at the goal the next reminder is tomorrow', () => {
  expect(findNextReminder(DEFAULT_REMINDER_SETTINGS, true, '14:20')).toEqual({
    time: '09:00',
    isTomorrow: true,
  });
});

test('a window that spans midnight continues after midnight', () => {
  const settings = { ...DEFAULT_REMINDER_SETTINGS, startTime: '22:30', endTime: '06:00' };

  expect(findNextReminder(settings, false, '23:45')).toEqual({ time: '00:30', isTomorrow: true });
});
