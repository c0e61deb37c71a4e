import type { BackgroundScheduler } from '@/adapters/BackgroundScheduler';
import type { Push } from '@/adapters/PushGateway';

import { FakePushGateway } from '../FakePushGateway';

const BACKGROUND_INTERVAL_MS = 15 * 60_000;

declare global {
  interface Window {
    pushGateway: FakePushGateway;
    /** Set before the app loads, to start it as a tap on this push would. */
    launchPush?: Push;
  }
}

export const pushGateway = new FakePushGateway('preview-push-token');
window.pushGateway = pushGateway;
if (window.launchPush) pushGateway.tapPush(window.launchPush);

// With the site's notification permission, the browser shows each push too.
pushGateway.onReceive((push) => {
  if (Notification.permission !== 'granted') return;
  const notification = new Notification(push.title, { body: push.body, tag: push.id });
  notification.addEventListener('click', () => {
    window.focus();
    pushGateway.tapPush(push);
  });
});

function createBackgroundScheduler(): BackgroundScheduler {
  let isStarted = false;
  return {
    defineTask: (task) => setInterval(() => isStarted && document.hidden && void task(), BACKGROUND_INTERVAL_MS),
    startTask: () => Promise.resolve(void (isStarted = true)),
    stopTask: () => Promise.resolve(void (isStarted = false)),
  };
}

export const backgroundScheduler = createBackgroundScheduler();
