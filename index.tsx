import { focusManager } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { defineLocationTask } from './src/services/device/deviceLocationTracker';
import { recordLocationFixes } from './src/usecases/tracking/recordLocationFixes';

const services = createDeviceServices();

// A headless start runs this module without mounting a component.
defineLocationTask((fixes) => recordLocationFixes(services, fixes));

// Stops polling queries while a recording keeps the app running behind a locked screen.
AppState.addEventListener('change', (state) => focusManager.setFocused(state !== 'background'));

void SplashScreen.preventAutoHideAsync();

function Root(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} onReady={SplashScreen.hide} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
