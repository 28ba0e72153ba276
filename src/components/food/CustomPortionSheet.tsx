import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import type { Food, Portion } from '../../domain/food/food';
import { createPortionFormSchema, type PortionDraft } from '../../domain/food/portionForm';
import { UNIT_PORTIONS } from '../../domain/food/serving';
import { formatPortionTitle } from '../../domain/food/servingText';
import { useAddCustomPortion } from '../../hooks/foods';
import { useProfile } from '../../hooks/profile';
import { useServices } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { CustomPortionList } from './CustomPortionList';
import { PortionFields } from './PortionFields';

const UNIT_SYSTEMS = ['imperial', 'metric'] as const;

interface CustomPortionSheetProps {
  food: Food;
  onAdded: (portion: Portion) => void;
  onClose: () => void;
}

/** Adds a portion to `food`, and lists the user's earlier ones for removal. */
export function CustomPortionSheet({ food, onAdded, onClose }: CustomPortionSheetProps): ReactNode {
  const { generateId, haptics } = useServices();
  const profile = useProfile();
  const addPortion = useAddCustomPortion();
  const [unitSystem, setUnitSystem] = useState(profile.unit);
  const unitPortion = UNIT_PORTIONS[unitSystem][food.baseUnit];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPortionFormSchema(unitPortion)),
    defaultValues: { label: '', amount: '' },
  });
  const { isDirty } = useFormState({ control });

  async function savePortion(draft: PortionDraft): Promise<void> {
    const portion = { ...draft, id: generateId() };
    const result = await addPortion({ food, portion });
    if (!result.isSuccess) return;
    haptics.playEffect('light');
    onAdded(portion);
    onClose();
  }

  return (
    <Sheet
      title="Your own portions"
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<Button label="Add portion" onPress={handleSubmit(savePortion)} />}
    >
      <Text color="onSurfaceVariant">
        Measure your bowl, mug or slice once, and it’s one tap from then on.
      </Text>
      <CustomPortionList food={food} unitSystem={profile.unit} />
      {profile.unit === 'imperial' && (
        <ChipGroup
          accessibilityLabel="Unit"
          fill="surfaceVariant"
          options={UNIT_SYSTEMS.map((value) => ({
            value,
            label: formatPortionTitle(UNIT_PORTIONS[value][food.baseUnit]),
          }))}
          value={unitSystem}
          onChange={setUnitSystem}
        />
      )}
      <PortionFields
        control={control}
        labelName="label"
        amountName="amount"
        unit={unitPortion.label}
        placeholder="my bowl"
      />
    </Sheet>
  );
}
