import { useState, type ReactNode } from 'react';
import type { DateOrder } from '../../../domain/weightImport/calendarDate';
import {
  inferDateOrder,
  inferUnit,
  type FileFormat,
} from '../../../domain/weightImport/fileFormat';
import type { FileUnit } from '../../../domain/weightImport/weightCell';
import type { WeightRow } from '../../../domain/weightImport/weightRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { ChoiceQuestion } from '../../profile/ChoiceQuestion';
import { IMPORT_TITLE } from './importText';

/** Nothing is preselected, because a wrong answer would misread every row. */
const QUESTION_PROPS = {
  headerTitle: IMPORT_TITLE,
  submitLabel: 'Continue',
  initialValue: undefined,
};
const UNIT_LABELS: Record<FileUnit, string> = { kg: 'Kilograms', lb: 'Pounds', st: 'Stone' };
const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

interface ImportFormatStepProps {
  rows: readonly WeightRow[];
  children: (format: FileFormat) => ReactNode;
}

/** Asks for the unit and the date order where `rows` leave them open, then renders `children`. */
export function ImportFormatStep({ rows, children }: ImportFormatStepProps): ReactNode {
  const { formatDate } = useFormatter();
  const [unit, setUnit] = useState(() => inferUnit(rows));
  const [dateOrder, setDateOrder] = useState(() => inferDateOrder(rows));

  if (unit.question) {
    const { options, exampleRow } = unit.question;
    return (
      <ChoiceQuestion
        key="unit"
        {...QUESTION_PROPS}
        question="Which unit does the file use?"
        hint="It doesn’t say, and its weights would make sense in either."
        options={options.map((value) => ({
          value,
          label: UNIT_LABELS[value],
          description: `${exampleRow.weightText} ${value}`,
        }))}
        onSubmitValue={(value) => setUnit({ value })}
      />
    );
  }
  if (dateOrder.question) {
    const { options, exampleRow } = dateOrder.question;
    return (
      <ChoiceQuestion
        key="dateOrder"
        {...QUESTION_PROPS}
        question="How are its dates written?"
        hint={`Choose what “${exampleRow.dateText}” means.`}
        options={options.flatMap((value) => {
          const date = exampleRow.dateCell.dates[value];
          if (date === null) return [];
          return { value, label: DATE_ORDER_LABELS[value], description: formatDate(date, 'full') };
        })}
        onSubmitValue={(value) => setDateOrder({ value })}
      />
    );
  }
  return children({ unit: unit.value, dateOrder: dateOrder.value });
}
