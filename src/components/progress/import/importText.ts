import type { FileRefusal } from '../../../domain/weightImport/fileRefusal';
import type { SkipReason } from '../../../domain/weightImport/resolveRows';

export const IMPORT_TITLE = 'Import weights';

const REFUSAL_MESSAGES = {
  tooLarge: 'It’s larger than 10 MB. Export only your weight, or split the file.',
  unreadable: 'It couldn’t be opened. Check that it’s on this phone and saved as CSV UTF-8.',
  notUtf8: 'It isn’t UTF-8 text. Open it in a spreadsheet and save it as CSV UTF-8.',
  noHeader: 'It needs a row that names the columns, such as “Date” and “Weight”.',
  noRows: 'There are no weigh-ins in it.',
};

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  invalidDate: 'Date not recognised',
  futureDate: 'Date is in the future',
  missingWeight: 'No weight',
  invalidWeight: 'Weight or unit not recognised',
  splitWeight: 'A comma splits the weight in two',
  otherQuantity: 'Not a body weight',
  outOfRange: 'Weight is too low or too high',
  superseded: 'A later weigh-in that day is used',
};

export function formatRefusal(refusal: FileRefusal): string {
  return refusal.cause === 'unbalancedQuote'
    ? `Row ${refusal.rowNumber} has a quotation mark that isn’t closed. Remove it and try again.`
    : REFUSAL_MESSAGES[refusal.cause];
}
