import { z } from 'zod';
import type { NumberFormatter } from '../locale/numberFormatter';
import { createNumberFieldSchema, type NumberFieldSchema } from '../numbers/numberField';
import type { UnitSystem } from '../units/units';
import { createDensityFieldsSchema, getNutrientsPer100 } from './densityFields';
import { FIELD_DECIMAL_COUNT, restoreStoredPrecision } from './fieldPrecision';
import {
  FOOD_NAME_MAX_LENGTH,
  PORTION_AMOUNT_RANGE,
  type BaseUnit,
  type Food,
  type Portion,
} from './food';
import { suggestFoodEmoji } from './foodEmoji';
import { formatNutrientFields, type NutrientFieldValues } from './nutrientFields';
import type { FoodDraft } from './ownFood';
import { createPortionFormSchema, type PortionFormValues } from './portionForm';
import { UNIT_PORTIONS } from './serving';

const SERVING_LABEL = 'serving';

/** `portionId` is null for a row that is not stored yet. */
type PortionRowValues = PortionFormValues & { portionId: string | null };
type PortionRow = FoodDraft['portions'][number];

export interface FoodFormValues {
  name: string;
  description: string;
  /** Null until the user chooses one; the emoji then follows `name`. */
  emoji: string | null;
  baseUnit: BaseUnit;
  /** The amount to which `nutrients` refer: 100 of `baseUnit`, or `servingAmount`. */
  basis: 'per100' | 'perServing';
  servingAmount: string;
  nutrients: NutrientFieldValues;
  portions: PortionRowValues[];
}
type BasisValues = Pick<FoodFormValues, 'baseUnit' | 'basis' | 'servingAmount'>;

export const EMPTY_PORTION_ROW: PortionRowValues = { portionId: null, label: '', amount: '' };

export const foodNameFieldSchema = z
  .string()
  .trim()
  .max(FOOD_NAME_MAX_LENGTH, `Use up to ${FOOD_NAME_MAX_LENGTH} characters`);

/** In imperial, a new food starts per serving, because US labels print no values per 100 g. */
export function createFoodFormValues(
  { food, initialName = '' }: { food?: Food; initialName?: string },
  unitSystem: UnitSystem,
  formatter: NumberFormatter,
): FoodFormValues {
  const portions = (food?.portions ?? []).map(({ id, label, amount }) => ({
    portionId: id,
    label,
    amount: formatter.formatFieldNumber(amount, FIELD_DECIMAL_COUNT),
  }));
  return {
    name: food?.name ?? initialName,
    description: food?.description ?? '',
    emoji: food?.emoji ?? null,
    baseUnit: food?.baseUnit ?? 'g',
    basis: food === undefined && unitSystem === 'imperial' ? 'perServing' : 'per100',
    servingAmount: '',
    nutrients: formatNutrientFields(food ? getNutrientsPer100(food) : {}, formatter),
    portions: portions.length > 0 ? portions : [EMPTY_PORTION_ROW],
  };
}

/** An estimate is enough, because the nutrients of one serving do not depend on this amount. */
function createServingAmountSchema(baseUnit: BaseUnit): NumberFieldSchema {
  const { min, max } = PORTION_AMOUNT_RANGE;
  const message = `Enter ${min} to ${max} ${baseUnit}. A guess is fine`;
  return createNumberFieldSchema({ range: PORTION_AMOUNT_RANGE, message });
}

/** Returns the amount to which the nutrient fields refer, or null for an invalid `servingAmount`. */
export function parseReferenceAmount(values: BasisValues): number | null {
  if (values.basis === 'per100') return 100;
  return createServingAmountSchema(values.baseUnit).safeParse(values.servingAmount).data ?? null;
}

/** Yields null for a row with both fields empty. */
function createPortionRowSchema(
  unitPortion: Portion,
  storedPortions: readonly Portion[] = [],
): z.ZodType<PortionRow | null, PortionRowValues> {
  const filledRowSchema = createPortionFormSchema(unitPortion)
    .and(z.object({ portionId: z.string().nullable() }))
    .transform((row) => {
      const storedAmount = storedPortions.find(({ id }) => id === row.portionId)?.amount;
      return { ...row, amount: restoreStoredPrecision(row.amount, storedAmount) };
    });
  return z
    .custom<PortionRowValues>()
    .transform((row) => (`${row.label}${row.amount}`.trim() === '' ? null : row))
    .pipe(filledRowSchema.nullable());
}

function appendServingPortion(portions: PortionRow[], servingAmount: number | null): PortionRow[] {
  if (servingAmount === null || portions.some(({ amount }) => amount === servingAmount)) {
    return portions;
  }
  return [...portions, { portionId: null, label: SERVING_LABEL, amount: servingAmount }];
}

/** The limits and messages depend on `basisValues`, so the schema is created for each validation. */
export function createFoodFormSchema(
  basisValues: BasisValues,
  storedFood?: Food,
): z.ZodType<FoodDraft, FoodFormValues> {
  const { baseUnit, basis } = basisValues;
  const unitPortion = UNIT_PORTIONS.metric[baseUnit];
  const referenceAmount = parseReferenceAmount(basisValues) ?? PORTION_AMOUNT_RANGE.max;
  return z
    .object({
      name: foodNameFieldSchema.min(1, 'Give this food a name'),
      description: z.string().trim(),
      emoji: z.string().nullable(),
      baseUnit: z.literal(baseUnit),
      basis: z.literal(basis),
      servingAmount:
        basis === 'perServing'
          ? createServingAmountSchema(baseUnit)
          : z.string().transform(() => null),
      nutrients: createDensityFieldsSchema(referenceAmount, baseUnit, storedFood),
      portions: z.array(createPortionRowSchema(unitPortion, storedFood?.portions)),
    })
    .transform(({ name, description, emoji, servingAmount, nutrients, portions }) => ({
      ...nutrients,
      name,
      description,
      emoji: emoji ?? suggestFoodEmoji(name),
      portions: appendServingPortion(
        portions.filter((portion) => portion !== null),
        servingAmount,
      ),
    }));
}
