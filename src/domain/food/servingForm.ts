import { z } from 'zod';
import { createNumberFieldSchema, type NumberFieldSchema } from '../numbers/numberField';
import { restoreStoredPrecision } from './fieldPrecision';
import type { BaseUnit, Portion } from './food';
import { getQuantityScale } from './quantityScale';
import { isUnitPortion, normalizeServing, type Serving } from './serving';

export interface ServingFormValues {
  portion: Portion;
  quantity: string;
}

export function createQuantityFieldSchema(portion: Portion): NumberFieldSchema {
  const { range } = getQuantityScale(portion);
  const message = isUnitPortion(portion)
    ? `Enter an amount between ${range.min} and ${range.max} ${portion.label}`
    : `Enter a quantity between ${range.min} and ${range.max}`;
  return createNumberFieldSchema({ range, message });
}

/** Yields the serving in the form in which it is logged: see `normalizeServing`. */
export function createServingFormSchema(
  baseUnit: BaseUnit,
  storedQuantity?: number,
): z.ZodType<Serving, ServingFormValues> {
  return z.custom<ServingFormValues>().transform(({ portion, quantity: quantityText }, context) => {
    function rejectQuantity(message: string | undefined): never {
      context.addIssue({ code: 'custom', path: ['quantity'], message });
      return z.NEVER;
    }

    const result = createQuantityFieldSchema(portion).safeParse(quantityText);
    if (!result.success) return rejectQuantity(result.error.issues[0]?.message);
    const quantity = restoreStoredPrecision(result.data, storedQuantity);
    return (
      normalizeServing({ portion, quantity }, baseUnit) ??
      rejectQuantity('Enter this in quarters, such as 1.25 or 1.5')
    );
  });
}
