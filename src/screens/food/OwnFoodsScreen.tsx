import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OwnFoodList } from '../../components/food/OwnFoodList';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useOwnFoods } from '../../hooks/foods';
import type { ScreenProps } from '../../navigation/routeParams';
import { SPACING } from '../../theme/metrics';

export function OwnFoodsScreen({ navigation }: ScreenProps<'OwnFoods'>): ReactNode {
  const foodsQuery = useOwnFoods();
  return (
    <Screen
      title="Your foods"
      isScrollable={false}
      footer={
        <Button
          label="Create food"
          icon="add"
          onPress={() => navigation.navigate('FoodForm', {})}
        />
      }
    >
      <View style={styles.content}>
        <QueryView query={foodsQuery} skeletonHeight={200}>
          {(foods) =>
            foods.length === 0 ? (
              <Card>
                <EmptyState
                  icon="restaurant-outline"
                  title="No foods of your own yet"
                  message="Add a family recipe or a favourite brand once, and it comes first when you search."
                />
              </Card>
            ) : (
              <OwnFoodList
                foods={foods}
                onPressFood={(food) => navigation.navigate('FoodForm', { food })}
              />
            )
          }
        </QueryView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACING.screen },
});
