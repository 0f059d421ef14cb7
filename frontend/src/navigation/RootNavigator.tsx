import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { lazy, Suspense, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useUserSync } from '../services/account';
import { useAppSelector } from '../store';
import { useTheme } from '../theme';
import { audienceOf } from './audience';
import { linksFor } from './linking';
import { MainTabs } from './MainTabs';
import { navigationRef } from './navigate';
import { FIRST_SCREEN, routes, routesFor, TABS } from './routes';
import { loadScreen, screensOf, Stack } from './screens';
import type { Audience } from './types';

// The player, calls and chat weigh nothing on a visitor's first screen.
const SignedInEffects = lazy(() => import('./SignedInEffects'));

function AudienceNavigator({ audience }: { audience: Audience }): ReactNode {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const [{ linking, initialState, onReady }] = useState(() => linksFor(audience));
  const [ready, setReady] = useState(false);
  useUserSync(audience !== 'visitor' && audience !== 'outsider');
  const theme = useMemo(() => {
    const { brand: primary, page: background, card, text, border, error: notification } = colors;
    return {
      ...DefaultTheme,
      dark,
      colors: { primary, background, card, text, border, notification },
    };
  }, [dark, colors]);

  useEffect(() => {
    // A browser fetches screens ahead, so that a tap never waits and losing the network is harmless.
    if (Platform.OS === 'web') void Promise.allSettled(routesFor(audience).map(loadScreen));
  }, [audience]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      onReady={() => {
        onReady();
        setReady(true);
      }}
      // A browser's history would otherwise record visits to a therapist by name.
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator
        initialRouteName={FIRST_SCREEN[audience]}
        screenOptions={{
          headerShown: false,
          orientation: 'portrait_up',
          statusBarStyle: dark ? 'light' : 'dark',
        }}
      >
        {TABS[audience] && <Stack.Screen name="Tabs" component={MainTabs} />}
        {screensOf(routesFor(audience).filter((name) => !routes[name].tab))}
      </Stack.Navigator>
      {ready && TABS[audience] && (
        <Suspense>
          <SignedInEffects audience={audience} />
        </Suspense>
      )}
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactNode {
  const audience = useAppSelector(audienceOf);
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <AudienceNavigator key={audience} audience={audience} />
    </GestureHandlerRootView>
  );
}
