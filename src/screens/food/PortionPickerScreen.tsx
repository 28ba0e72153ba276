import type { ReactNode } from 'react';
import { ServingEditor } from '../../components/food/ServingEditor';
import { IconButton } from '../../components/ui/IconButton';
import { mergeStoredFood } from '../../domain/food/mergeStoredFood';
import { getDefaultServing, isUnitPortion } from '../../domain/food/serving';
import { useLogFoods } from '../../hooks/diary';
import { useStoredFood } from '../../hooks/foods';
import { useFinishLogging } from '../../hooks/useFinishLogging';
import { useServices } from '../../hooks/useServices';
import { useSlotRollover } from '../../hooks/useSlotRollover';
import type { ScreenProps } from '../../navigation/routeParams';

export function PortionPickerScreen(props: ScreenProps<'PortionPicker'>): ReactNode {
  const { navigation, route } = props;
  const { slot, shouldReturnOnSave } = route.params;
  useSlotRollover(slot, (currentSlot) => navigation.setParams({ slot: currentSlot }));
  const { haptics } = useServices();
  const logFoods = useLogFoods();
  const finishLogging = useFinishLogging();
  const storedFood = useStoredFood(route.params.food.id).data ?? null;
  const food = mergeStoredFood(route.params.food, storedFood);
  const initialServing = route.params.serving ?? getDefaultServing(food);

  function returnToSearch(): void {
    haptics.playEffect('light');
    navigation.goBack();
  }

  return (
    <ServingEditor
      title="Add food"
      renderAction={() => (
        <IconButton
          icon="create-outline"
          accessibilityLabel="Edit food"
          onPress={() => navigation.navigate('FoodForm', { slot, food })}
        />
      )}
      slot={slot}
      source={food}
      food={food}
      initialServing={initialServing}
      // A search for "8 oz milk" keeps its unit in either unit system.
      extraPortion={isUnitPortion(initialServing.portion) ? initialServing.portion : undefined}
      onSave={(serving, schedule) => logFoods({ ...schedule, items: [{ food, serving }] })}
      onSaved={shouldReturnOnSave ? returnToSearch : finishLogging}
    />
  );
}
