import type { ReactNode } from 'react';
import { TabScreen } from '../../components/ui/TabScreen';

export function WaterScreen(): ReactNode {
  return <TabScreen title="Water">{null}</TabScreen>;
}
