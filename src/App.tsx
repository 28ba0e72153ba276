import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppProviders } from './components/app/AppProviders';
import { DatabaseErrorScreen } from './components/app/DatabaseErrorScreen';
import { ErrorScreen } from './components/app/ErrorScreen';
import { LaunchSkeleton } from './components/app/LaunchSkeleton';
import { ProfileContext, useProfileQuery } from './hooks/profile';
import { useOnboardingFlag } from './hooks/useOnboardingFlag';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { useRestartStore } from './stores/restartStore';
import { FONT_SOURCES } from './theme/fonts';
import { useColors } from './theme/useTheme';

interface AppProps {
  services: Services;
  /** Called when the first frame can be drawn, to hide the splash screen. */
  onReady?: () => void;
}

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="Everything you saved is still on your phone."
      onRetry={resetErrorBoundary}
    />
  );
}

function AppContent(): ReactNode {
  const profileQuery = useProfileQuery();
  const wasOnboarded = useOnboardingFlag(
    profileQuery.isSuccess ? profileQuery.data !== null : undefined,
  );
  if (profileQuery.isPending) return wasOnboarded ? <LaunchSkeleton /> : null;
  if (profileQuery.isError) {
    return (
      <DatabaseErrorScreen error={profileQuery.error} onRetry={() => profileQuery.refetch()} />
    );
  }
  return (
    <ProfileContext value={profileQuery.data}>
      <RootNavigator hasProfile={profileQuery.data !== null} />
    </ProfileContext>
  );
}

export function App({ services, onReady }: AppProps): ReactNode {
  const backgroundColor = useColors().background;
  const restartCount = useRestartStore((state) => state.restartCount);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a font error the system font is used, which keeps the user's records reachable.
  const isReady = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <AppProviders key={restartCount} services={services}>
            {isReady && <AppContent />}
          </AppProviders>
        </ErrorBoundary>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
