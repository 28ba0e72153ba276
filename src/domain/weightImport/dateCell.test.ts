import { setTimeZone } from '../../../test/setTimeZone';
import { parseDateCell, resolveDateCell } from './dateCell';

function readDate(text: string) {
  return resolveDateCell(parseDateCell(text, ''), 'dayFirst')?.date;
}

test.each([
  '2027-01-05',
  '2027/1/5',
  '20270105',
  '5.1.2027',
  '05/01/27 7:30 PM',
  '05-Jan-27',
  '5th of January 2027',
  'Tue Jan 05 2027 07:00:00 GMT+0100 (Central European Standard Time)',
  'Tuesday, January 5th, 2027',
  '2027-01-05 00:30:00 +1300',
  '2027-01-05T00:00:00.000Z',
  '2027-01-06T03:30:00Z',
  '1799206200',
  '46392',
])('%j is 5 January 2027 in Los Angeles', (text) => {
  setTimeZone('America/Los_Angeles');

  expect(readDate(text)).toBe('2027-01-05');
});

test.each(['', 'Total', '2027-02-30', '5 Jan', '5/1', '1970-01-01', '07:30:15'])(
  '%j is not a date',
  (text) => {
    expect(readDate(text)).toBeUndefined();
  },
);

test.each(['mardi 5 mai 2026', 'mar. 4 août 2026', 'martes, 3 de noviembre de 2026'])(
  'the weekday of %j is not read as March',
  (text) => {
    expect(readDate(text)).toBeUndefined();
  },
);
