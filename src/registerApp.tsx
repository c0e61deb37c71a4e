import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { type Adapters, AdaptersContext } from '@/adapters';

const routeContext = require.context('./app', true, /\.tsx$/);

/** Starts the app. Each entry point calls this with its own adapters. */
export function registerApp(adapters: Adapters): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  ));
}
