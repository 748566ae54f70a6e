import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { monitorConnection } from './api/connection';
import type { Adapters } from './device/adapters';
import { Providers } from './Providers';
import { prepareApp } from './startup';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

export function Root({ adapters, apiUrl }: { adapters: Adapters; apiUrl: string | undefined }) {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void prepareApp(adapters, apiUrl).finally(() => setIsReady(true));
  }, [adapters, apiUrl]);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    return monitorConnection();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Providers adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </Providers>
  );
}
