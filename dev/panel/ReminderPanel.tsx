import type { ReactNode } from 'react';
import type { FakeServices } from '../fakes/createFakeServices';

export function ReminderPanel(props: { services: FakeServices }): ReactNode {
  return null;
}
