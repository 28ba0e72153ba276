import type { ReactNode } from 'react';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';

export function SettingsGroup(props: { title: string; children: ReactNode }): ReactNode {
  return (
    <>
      <SectionHeader title={props.title} />
      <ListCard>{props.children}</ListCard>
    </>
  );
}
