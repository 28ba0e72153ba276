import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../components/ui/ConfirmDialog';
import { OverlayHost } from '../components/ui/Overlay';
import { ToastHost } from '../components/ui/ToastHost';
import { useActiveColorScheme, useColors } from '../theme/useTheme';
import { activityRoutes } from './routes/activityRoutes';
import { diaryRoutes } from './routes/diaryRoutes';
import { foodRoutes } from './routes/foodRoutes';
import { onboardingRoutes } from './routes/onboardingRoutes';
import { progressRoutes } from './routes/progressRoutes';
import { searchRoutes } from './routes/searchRoutes';
import { restoreRoutes, settingsRoutes } from './routes/settingsRoutes';
import { waterRoutes } from './routes/waterRoutes';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function RootNavigator({ hasProfile }: { hasProfile: boolean }): ReactNode {
  const { background } = useColors();
  const baseTheme = useActiveColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      // The key unmounts every screen and overlay in the render in which the profile disappears.
      key={hasProfile ? 'main' : 'onboarding'}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
    >
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
          {hasProfile ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              {searchRoutes}
              {foodRoutes}
              {diaryRoutes}
              {waterRoutes}
              {activityRoutes}
              {progressRoutes}
              {settingsRoutes}
            </>
          ) : (
            onboardingRoutes
          )}
          {restoreRoutes}
        </Stack.Navigator>
      </OverlayHost>
      <ConfirmDialog />
      <ToastHost />
    </NavigationContainer>
  );
}
