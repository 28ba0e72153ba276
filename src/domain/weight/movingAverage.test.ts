import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';
import { createReadings, createRegularReadings } from '../../../test/sampleWeights';
import { setTimeZone } from '../../../test/setTimeZone';
import { fromDayIndex, listDates } from '../dates/localDate';
import { calculateMovingAverage, calculateTrendDay } from './movingAverage';
import type { WeightReading } from './weightEntry';

const SPARSE_READINGS = createReadings({
  '2027-01-01': 84,
  '2027-01-02': 80,
  '2027-01-08': 78,
  '2027-01-20': 76,
});

/** Counts calendar days in the device's time zone, independently of the code under test. */
function calculateNaiveAverage(readings: readonly WeightReading[], date: string) {
  const windowReadings = readings.filter((reading) => {
    const ageInDays = differenceInCalendarDays(parseISO(date), parseISO(reading.date));
    return ageInDays >= 0 && ageInDays <= 6;
  });
  const totalKg = windowReadings.reduce((total, reading) => total + reading.weightKg, 0);
  return windowReadings.length === 0 ? null : totalKg / windowReadings.length;
}

test.each([
  [[68, 69, 70], 69],
  [[70, 70, 70, 70, 70, 70, 77], 71],
  [[99, 70, 70, 70, 70, 70, 70, 70], 70],
])('the average of the daily weights %j is %d', (weightsKg, expectedKg) => {
  const readings = createRegularReadings(weightsKg, '2027-01-09');

  expect(calculateTrendDay(readings, '2027-01-09')?.averageKg).toBe(expectedKg);
});

test.each([
  ['2027-01-08', { averageKg: 79, readingCount: 2 }],
  ['2027-01-14', { averageKg: 78, readingCount: 1, weightKg: null }],
  ['2027-01-20', { averageKg: 76, readingCount: 1 }],
])('the window of %s covers 7 calendar days, not 7 readings', (date, expectedDay) => {
  expect(calculateTrendDay(SPARSE_READINGS, date)).toMatchObject(expectedDay);
});

test('days with an empty window have no average', () => {
  const range = { startDate: '2027-01-15', endDate: '2027-01-19' };

  expect(calculateMovingAverage(SPARSE_READINGS, range)).toEqual([]);
});

test.each(['Europe/Berlin', 'America/Los_Angeles', 'America/Santiago', 'Pacific/Auckland'])(
  'calculateMovingAverage equals a naive implementation across gaps and a DST change in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    const range = { startDate: '2027-03-10', endDate: '2027-04-08' };
    const readingArbitrary = fc.record({
      date: fc.constantFrom(...listDates('2027-03-01', 45)),
      weightKg: fc.integer({ min: 200, max: 3500 }).map((tenths) => tenths / 10),
    });
    const readingsArbitrary = fc.uniqueArray(readingArbitrary, {
      selector: (reading) => reading.date,
      maxLength: 25,
      size: 'max',
    });

    const property = fc.property(readingsArbitrary, (readings) => {
      const expectedAverages = listDates(range.startDate, 30).flatMap((date) => {
        const averageKg = calculateNaiveAverage(readings, date);
        return averageKg === null ? [] : [[date, expect.closeTo(averageKg, 9)]];
      });
      const days = calculateMovingAverage(readings, range);
      expect(days.map((day) => [fromDayIndex(day.dayIndex), day.averageKg])).toEqual(
        expectedAverages,
      );
    });
    fc.assert(property, { seed: 7 });
  },
);
