import { createReadings, KILOGRAM } from '../../../test/sampleWeights';
import { reviewWeightDraft } from './weightDraft';

function reviewDraft(weightKg: number, weightsByDate: Record<string, number>) {
  return reviewWeightDraft(
    { date: '2027-01-09', weightKg },
    createReadings(weightsByDate),
    KILOGRAM,
  );
}

test.each([
  [77, { '2027-01-08': 70 }, undefined],
  [77.1, { '2027-01-08': 70 }, 70],
  [62.9, { '2027-01-12': 70 }, 70],
  [90, { '2026-12-09': 70 }, undefined],
  [170, { '2027-01-09': 70 }, 70],
  [70, { '2027-01-08': 70.2, '2027-01-09': 170 }, undefined],
])('%d kg beside %j diverges from %s', (weightKg, weightsByDate, expectedKg) => {
  expect(reviewDraft(weightKg, weightsByDate).divergentReading?.weightKg).toBe(expectedKg);
});

test('another weight for a stored date replaces it', () => {
  expect(reviewDraft(69, { '2027-01-09': 70 }).replacedReading?.weightKg).toBe(70);
});

test('the same displayed weight for a stored date is no replacement', () => {
  expect(reviewDraft(70, { '2027-01-09': 70.02 }).replacedReading).toBeNull();
});

test('the new average leaves out the replaced reading', () => {
  expect(reviewDraft(69, { '2027-01-08': 71, '2027-01-09': 75 }).averageKg).toBe(70);
});
