import type { DateFormatter } from '../domain/locale/dateFormatter';
import type { NumberFormatter } from '../domain/locale/numberFormatter';
import { createRequiredContext } from './createRequiredContext';

export const [FormatterContext, useFormatter] = createRequiredContext<
  NumberFormatter & DateFormatter
>('FormatterContext');
