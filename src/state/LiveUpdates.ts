import { useCompanyLiveUpdates } from './companies';

/** Runs each area's subscriptions for as long as the user is signed in. */
export function LiveUpdates(): null {
  useCompanyLiveUpdates();
  return null;
}
