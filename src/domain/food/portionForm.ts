import { z } from 'zod';
import { PORTION_LABEL_MAX_LENGTH, type Portion } from './food';
import { createQuantityFieldSchema } from './servingForm';

export interface PortionFormValues {
  label: string;
  amount: string;
}

export type PortionDraft = Omit<Portion, 'id'>;

/** `amount` is typed in `unitPortion` and yielded in the food's base unit. */
export function createPortionFormSchema(
  unitPortion: Portion,
): z.ZodType<PortionDraft, PortionFormValues> {
  return z.object({
    label: z
      .string()
      .trim()
      .min(1, 'Name this portion')
      .max(PORTION_LABEL_MAX_LENGTH, `Use up to ${PORTION_LABEL_MAX_LENGTH} characters`),
    amount: createQuantityFieldSchema(unitPortion).transform(
      (quantity) => quantity * unitPortion.amount,
    ),
  });
}
