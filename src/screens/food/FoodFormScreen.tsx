import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useFormState, type FieldErrors } from 'react-hook-form';
import { FoodIdentityFields } from '../../components/food/FoodIdentityFields';
import { FoodNutritionFields } from '../../components/food/FoodNutritionFields';
import { FoodPortionFields } from '../../components/food/FoodPortionFields';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import type { Food } from '../../domain/food/food';
import {
  createFoodFormSchema,
  createFoodFormValues,
  type FoodFormValues,
} from '../../domain/food/foodForm';
import type { FoodDraft } from '../../domain/food/ownFood';
import { useDeleteFoodWithUndo, useSaveOwnFood } from '../../hooks/foods';
import { useProfile } from '../../hooks/profile';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useSlotRollover } from '../../hooks/useSlotRollover';
import type { ScreenProps } from '../../navigation/routeParams';

export function FoodFormScreen({ navigation, route }: ScreenProps<'FoodForm'>): ReactNode {
  const { slot, food, initialName } = route.params;
  useSlotRollover(slot, (currentSlot) => navigation.setParams({ slot: currentSlot }));
  const { haptics } = useServices();
  const formatter = useFormatter();
  const { unit } = useProfile();
  const saveOwnFood = useSaveOwnFood();
  const deleteFood = useDeleteFoodWithUndo();
  const form = useForm<FoodFormValues, unknown, FoodDraft>({
    resolver: (values, context, options) =>
      zodResolver(createFoodFormSchema(values, food))(values, context, options),
    defaultValues: createFoodFormValues({ food, initialName }, unit, formatter),
  });
  const { isDirty } = useFormState({ control: form.control });
  const disableGuard = useDiscardGuard(isDirty);

  async function handleSave(draft: FoodDraft): Promise<void> {
    // An unchanged catalog food needs no copy.
    if (food && !isDirty) return navigation.goBack();
    const result = await saveOwnFood({ draft, originalFood: food });
    if (!result.isSuccess) return;
    haptics.playEffect('success');
    disableGuard();
    if (slot === undefined) return navigation.goBack();
    // popTo updates the picker that opened this form, or replaces this form with a new picker.
    const pickerParams = { slot, food: result.data, serving: undefined };
    navigation.popTo('PortionPicker', pickerParams, { merge: true });
  }

  // The macro sum error belongs to no single field, so the form would not scroll to it.
  function handleInvalid(errors: FieldErrors<FoodFormValues>): void {
    if (errors.nutrients?.message) form.setFocus('nutrients.proteinG');
  }

  async function handleDelete(ownFood: Food): Promise<void> {
    const result = await deleteFood(ownFood);
    if (!result.isSuccess) return;
    disableGuard();
    navigation.goBack();
  }

  // With `slot`, the previous screen is the picker of this food, which a deletion would outdate.
  const deleteButton = food?.source === 'user' && slot === undefined && (
    <IconButton
      icon="trash-outline"
      accessibilityLabel="Delete food"
      onPress={() => handleDelete(food)}
    />
  );

  return (
    <Screen
      title={food ? 'Edit food' : 'Create food'}
      action={deleteButton}
      footer={
        <Button label="Save food" onPress={() => form.handleSubmit(handleSave, handleInvalid)()} />
      }
    >
      {food?.source === 'online' && (
        <Banner
          icon="copy-outline"
          title="Saves as your own copy"
          message="It replaces the original in search. Past entries stay as they are."
        />
      )}
      <FormProvider {...form}>
        <FoodIdentityFields hasAutoFocus={!food && !initialName} />
        <FoodNutritionFields />
        <FoodPortionFields />
      </FormProvider>
    </Screen>
  );
}
