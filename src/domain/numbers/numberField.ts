import { z } from 'zod';
import { isInRange, type NumberRange } from './arithmetic';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the grouped integer part, its thousands separator and the fraction digits. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Parses an unsigned number with a decimal comma or point. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** Parses a number with thousands separators, such as `1,650` or `1.650,5`. */
export function parseGroupedNumber(text: string): number | null {
  const match = GROUPED_PATTERN.exec(text.trim());
  if (match === null) return null;
  const [, integerPart = '', , fractionDigits = '0'] = match;
  return Number(`${integerPart.replace(/\D/g, '')}.${fractionDigits}`);
}

interface NumberFieldOptions {
  range: NumberRange;
  /** Shown at the field for empty, malformed and out-of-range text. */
  message: string;
  isInteger?: boolean;
  /** The value of an empty field. Without it, an empty field is an error. */
  emptyValue?: number;
}

export type NumberFieldSchema = z.ZodType<number, string>;

/** Returns the values that `text` can mean: two for text such as `1,500`. */
function listCandidateValues(text: string, isInteger: boolean): number[] {
  const values = [parseGroupedNumber(text), parseDecimal(text)].filter((value) => value !== null);
  return isInteger ? values.slice(0, 1).filter(Number.isInteger) : values;
}

/** Creates the schema of a text field that holds a number. */
export function createNumberFieldSchema(options: NumberFieldOptions): NumberFieldSchema {
  const { range, message, isInteger = false, emptyValue } = options;
  return z.string().transform((text, context) => {
    if (text.trim() === '' && emptyValue !== undefined) return emptyValue;
    const [value, alternativeValue] = listCandidateValues(text, isInteger).filter((candidate) =>
      isInRange(candidate, range),
    );
    if (value === undefined) {
      context.addIssue(message);
      return z.NEVER;
    }
    if (alternativeValue !== undefined) {
      context.addIssue(`That could mean ${value} or ${alternativeValue}. Type the one you mean`);
      return z.NEVER;
    }
    return value;
  });
}
