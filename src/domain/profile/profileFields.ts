import { z } from 'zod';
import { getYear, type LocalDate } from '../dates/localDate';
import { isInRange } from '../numbers/arithmetic';
import {
  createNumberFieldSchema,
  parseDecimal,
  type NumberFieldSchema,
} from '../numbers/numberField';
import { convertToHeightCm, convertToImperialHeight, INCHES_PER_FOOT } from '../units/height';
import { createUnitFieldSchema, type DisplayUnit, type UnitSystem } from '../units/units';
import { AGE_RANGE, HEIGHT_CM_RANGE } from './profile';

const CENTIMETER: DisplayUnit = { symbol: 'cm', metricValue: 1, decimalCount: 1 };

export interface HeightFields {
  centimeters: string;
  feet: string;
  inches: string;
}

type HeightFormSchema = z.ZodType<{ heightCm: number }, HeightFields>;

const heightFieldsSchema = z.object({
  centimeters: z.string(),
  feet: z.string(),
  inches: z.string(),
});

export function createBirthYearFieldSchema(today: LocalDate): NumberFieldSchema {
  const range = { min: getYear(today) - AGE_RANGE.max, max: getYear(today) - AGE_RANGE.min };
  return createNumberFieldSchema({
    range,
    isInteger: true,
    message: `Enter a year between ${range.min} and ${range.max}. Oatmile’s plans are for adults`,
  });
}

function createImperialHeightSchema(storedCm: number | undefined): HeightFormSchema {
  return heightFieldsSchema.transform((fields, context) => {
    const feet = parseDecimal(fields.feet) ?? NaN;
    const inches = parseDecimal(fields.inches.trim() || '0');
    if (inches === null || inches >= INCHES_PER_FOOT) {
      context.addIssue({ code: 'custom', path: ['inches'], message: 'Enter 0 to 11 inches' });
      return z.NEVER;
    }
    const heightCm = convertToHeightCm({ feet, inches });
    const isUnchanged =
      storedCm !== undefined && heightCm === convertToHeightCm(convertToImperialHeight(storedCm));
    if (isUnchanged) return { heightCm: storedCm };
    // "5.10" in the feet field usually means 5 ft 10 in, so fractional feet are refused.
    if (Number.isInteger(feet) && isInRange(heightCm, HEIGHT_CM_RANGE)) {
      return { heightCm };
    }
    const message = 'Enter a height between 3 ft 4 in and 8 ft 2 in';
    context.addIssue({ code: 'custom', path: ['feet'], message });
    return z.NEVER;
  });
}

/** Creates the schema of the height form. It yields `storedCm` while the fields show that value. */
export function createHeightFormSchema(unit: UnitSystem, storedCm?: number): HeightFormSchema {
  if (unit === 'imperial') return createImperialHeightSchema(storedCm);
  const centimeters = createUnitFieldSchema({
    unit: CENTIMETER,
    metricRange: HEIGHT_CM_RANGE,
    subject: 'a height',
    storedValue: storedCm,
  });
  return heightFieldsSchema
    .extend({ centimeters })
    .transform((fields) => ({ heightCm: fields.centimeters }));
}
