import { useChatLiveUpdates } from './chat/hooks';
import { useCompanyLiveUpdates } from './companies';
import { useTaskLiveUpdates } from './tasks';

/** Runs each area's subscriptions for as long as the user is signed in. */
export function LiveUpdates(): null {
  useChatLiveUpdates();
  useCompanyLiveUpdates();
  useTaskLiveUpdates();
  return null;
}
