import { createActivity } from './activity';
import {
  applyPause,
  applyProcessStart,
  applyResume,
  calculateMovingSec,
  createRecording,
  getGpsSignal,
} from './recording';

const RECORDING = createRecording(createActivity('id', 'run', 0));

test('calculateMovingSec excludes a pause', () => {
  const recording = applyResume(applyPause(RECORDING, 60_000), 180_000);

  expect(calculateMovingSec(recording, 200_000)).toBe(80);
});

test('calculateMovingSec keeps earlier time when the clock is set back', () => {
  const recording = applyResume(applyPause(RECORDING, 60_000), 180_000);

  expect(calculateMovingSec(recording, 5000)).toBe(60);
});

test('applyResume leaves a running recording unchanged', () => {
  expect(applyResume(RECORDING, 5000)).toBe(RECORDING);
});

test.each([
  [60_000, 'recording', 500],
  [60_001, 'paused', 100],
])('a process that starts %d ms after the last fix finds it %s', (gapMs, state, expectedSec) => {
  const recording = applyProcessStart({ ...RECORDING, lastFixAt: 100_000 }, 100_000 + gapMs);

  expect([recording.state, calculateMovingSec(recording, 500_000)]).toEqual([state, expectedSec]);
});

test.each([
  ['no fix yet', null, null, 'waiting'],
  ['only rejected fixes', 19_000, null, 'weak'],
  ['a recent usable fix', 19_000, 19_000, 'good'],
  ['one rejected fix', 19_000, 18_000, 'good'],
  ['three seconds of rejected fixes', 19_000, 16_000, 'weak'],
  ['no fix for 11 seconds', 9000, 9000, 'weak'],
])('getGpsSignal with %s', (_, lastFixAt, lastUsableFixAt, expectedSignal) => {
  expect(getGpsSignal({ ...RECORDING, lastFixAt, lastUsableFixAt }, 20_000)).toBe(expectedSignal);
});
