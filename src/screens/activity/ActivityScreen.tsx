import type { ReactNode } from 'react';
import { TabScreen } from '../../components/ui/TabScreen';

export function ActivityScreen(): ReactNode {
  return <TabScreen title="Activity">{null}</TabScreen>;
}
