import { listHistoryItems } from './weightHistory';

test('listHistoryItems heads each month with its mean and links entries across months', () => {
  const entries = [
    { id: 'c', date: '2027-01-02', weightKg: 69 },
    { id: 'b', date: '2027-01-01', weightKg: 70 },
    { id: 'a', date: '2026-01-31', weightKg: 75 },
  ];

  expect(listHistoryItems(entries)).toEqual([
    { kind: 'month', monthStart: '2027-01-01', meanKg: 69.5 },
    { kind: 'entry', entry: entries[0], previousEntry: entries[1] },
    { kind: 'entry', entry: entries[1], previousEntry: entries[2] },
    { kind: 'month', monthStart: '2026-01-01', meanKg: 75 },
    { kind: 'entry', entry: entries[2], previousEntry: undefined },
  ]);
});
