import { useState, type ReactNode } from 'react';
import type { SnapshotSource } from '../../domain/diary/foodSnapshot';
import type { Food, Portion } from '../../domain/food/food';
import { formatFoodSummary } from '../../domain/food/foodText';
import { listPortionOptions, listUnitPortions } from '../../domain/food/portionOptions';
import { calculateNutrients, isUnitPortion, type Serving } from '../../domain/food/serving';
import { useProfile } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { CustomPortionSheet } from './CustomPortionSheet';
import { EntryEditor, type EntryEditorOptions } from './EntryEditor';
import { FoodHeading } from './FoodHeading';
import { PortionGrid } from './PortionGrid';
import { QuantityCard } from './QuantityCard';
import { useServingForm } from './useServingForm';

interface ServingEditorProps extends EntryEditorOptions<Serving> {
  /** Supplies the name and nutrient values: a food, or the snapshot of one. */
  source: SnapshotSource;
  /** Supplies the portions and receives new ones. Undefined when the food no longer exists. */
  food: Food | undefined;
  initialServing: Serving;
  /** Offered even when `food` does not have it. */
  extraPortion?: Portion;
}

/** The editor of an entry that is an amount of a food. */
export function ServingEditor(props: ServingEditorProps): ReactNode {
  const { source, food, initialServing, extraPortion, ...editorOptions } = props;
  const formatter = useFormatter();
  const { unit } = useProfile();
  const [isPortionSheetOpen, setIsPortionSheetOpen] = useState(false);
  const portions = listPortionOptions([
    ...(food?.portions ?? []),
    ...listUnitPortions(source.baseUnit, unit),
    ...(extraPortion ? [extraPortion] : []),
  ]);
  const servingForm = useServingForm(initialServing, portions, source.baseUnit);
  const { form, portion, serving, selectPortion } = servingForm;

  function handleSelect(nextPortion: Portion): void {
    selectPortion(nextPortion);
    if (isUnitPortion(nextPortion)) form.setFocus('quantity');
  }

  return (
    <EntryEditor
      {...editorOptions}
      form={form}
      nutrients={calculateNutrients(source, serving ?? { portion, quantity: 0 })}
      heading={
        <FoodHeading
          name={source.name}
          emoji={source.emoji}
          summary={formatFoodSummary(source, unit, formatter)}
        />
      }
    >
      <PortionGrid
        portions={portions}
        selectedPortion={portion}
        baseUnit={source.baseUnit}
        onSelect={handleSelect}
        onPressAdd={food && (() => setIsPortionSheetOpen(true))}
      />
      <QuantityCard servingForm={servingForm} density={source} />
      {food && isPortionSheetOpen && (
        <CustomPortionSheet
          food={food}
          onAdded={selectPortion}
          onClose={() => setIsPortionSheetOpen(false)}
        />
      )}
    </EntryEditor>
  );
}
