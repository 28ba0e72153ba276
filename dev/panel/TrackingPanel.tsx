import type { ReactNode } from 'react';
import type { FakeServices } from '../fakes/createFakeServices';

export function TrackingPanel(props: { services: FakeServices }): ReactNode {
  return null;
}
