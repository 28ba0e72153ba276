import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/stack';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

export function NoWeightsCard(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Card variant="main">
      <EmptyState
        icon="analytics-outline"
        title="No weigh-ins yet"
        message="Add your weight to see your trend, your BMI and how far you have to go."
        action={{
          label: 'Add a weigh-in',
          icon: 'add',
          onPress: () => navigation.navigate('AddWeight'),
        }}
      />
    </Card>
  );
}
