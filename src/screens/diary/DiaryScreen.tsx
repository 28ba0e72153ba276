import type { ReactNode } from 'react';
import { TabScreen } from '../../components/ui/TabScreen';

export function DiaryScreen(): ReactNode {
  return <TabScreen title="Diary">{null}</TabScreen>;
}
