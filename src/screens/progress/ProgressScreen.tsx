import type { ReactNode } from 'react';
import { TabScreen } from '../../components/ui/TabScreen';

export function ProgressScreen(): ReactNode {
  return <TabScreen title="Progress">{null}</TabScreen>;
}
