import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { type Adapters, AdaptersContext } from '@/adapters';
import { fetchNotificationsInBackground } from '@/state/notifications/backgroundTask';

const routeContext = require.context('./app', true, /\.tsx$/);

/** Starts the app. Each entry point calls this with its own adapters. */
export function registerApp(adapters: Adapters): void {
  void SplashScreen.preventAutoHideAsync();
  adapters.backgroundScheduler.defineTask(() => fetchNotificationsInBackground(adapters));
  registerRootComponent(() => (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  ));
}
