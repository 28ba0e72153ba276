import type { ReactNode } from 'react';
import { Screen } from '../../components/ui/Screen';
import { WaterDay } from '../../components/water/WaterDay';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routeParams';

/** Corrects the water of an earlier day. The Water tab always shows today. */
export function PastWaterScreen({ route }: ScreenProps<'PastWater'>): ReactNode {
  const { date } = route.params;
  const { formatDate } = useFormatter();
  return (
    <Screen title={`Water on ${formatDate(date, 'dayMonth')}`}>
      <WaterDay date={date} />
    </Screen>
  );
}
