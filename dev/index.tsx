import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';
import { ControlPanel } from './panel/ControlPanel';
import { PhoneFrame } from './PhoneFrame';

const servicesPromise = createPreviewServices();

function Preview(): ReactNode {
  const services = use(servicesPromise);
  return (
    <PhoneFrame panel={<ControlPanel services={services} />}>
      <App services={services} />
    </PhoneFrame>
  );
}

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
