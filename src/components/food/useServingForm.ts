import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { FIELD_DECIMAL_COUNT } from '../../domain/food/fieldPrecision';
import type { BaseUnit, Portion } from '../../domain/food/food';
import { getPortionKey } from '../../domain/food/portionOptions';
import { convertQuantity } from '../../domain/food/quantityScale';
import type { Serving } from '../../domain/food/serving';
import {
  createQuantityFieldSchema,
  createServingFormSchema,
  type ServingFormValues,
} from '../../domain/food/servingForm';
import { parseDecimal } from '../../domain/numbers/numberField';
import { useFormatter } from '../../hooks/useFormatter';

export interface ServingForm {
  form: UseFormReturn<ServingFormValues, unknown, Serving>;
  portion: Portion;
  /** The number in the field, even when it is out of range. 0 for any other text. */
  typedQuantity: number;
  /** Null while the typed quantity is invalid. */
  serving: Serving | null;
  selectPortion: (portion: Portion) => void;
  setQuantity: (quantity: number) => void;
}

/** Holds the portion and typed quantity, and keeps the selected portion among `portions`. */
export function useServingForm(
  initialServing: Serving,
  portions: readonly Portion[],
  baseUnit: BaseUnit,
): ServingForm {
  const { formatFieldNumber } = useFormatter();
  const form = useForm({
    mode: 'onTouched',
    resolver: zodResolver(createServingFormSchema(baseUnit, initialServing.quantity)),
    defaultValues: {
      portion: initialServing.portion,
      quantity: formatFieldNumber(initialServing.quantity, FIELD_DECIMAL_COUNT),
    },
  });
  const [portion, quantityText] = useWatch({
    control: form.control,
    name: ['portion', 'quantity'],
  });
  const quantity = createQuantityFieldSchema(portion).safeParse(quantityText).data;

  function setQuantity(nextQuantity: number): void {
    const text = formatFieldNumber(nextQuantity, FIELD_DECIMAL_COUNT);
    form.setValue('quantity', text, { shouldDirty: true, shouldValidate: true });
  }

  function selectPortion(nextPortion: Portion): void {
    if (getPortionKey(nextPortion) === getPortionKey(portion)) return;
    form.setValue('portion', nextPortion, { shouldDirty: true });
    setQuantity(convertQuantity({ portion, quantity: quantity ?? 1 }, nextPortion));
  }

  // The selected portion can be edited or removed while this form is open.
  const portionKeys = portions.map(getPortionKey);
  const portionListKey = portionKeys.join();
  const replaceMissingPortion = useEffectEvent(() => {
    if (portionKeys.includes(getPortionKey(portion))) return;
    const replacement = portions.find(({ id }) => id === portion.id) ?? portions[0];
    if (replacement) selectPortion(replacement);
  });
  useEffect(() => replaceMissingPortion(), [portionListKey]);

  const serving = quantity === undefined ? null : { portion, quantity };
  const typedQuantity = quantity ?? parseDecimal(quantityText) ?? 0;
  return { form, portion, typedQuantity, serving, selectPortion, setQuantity };
}
