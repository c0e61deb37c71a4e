import { router } from 'expo-router';

import { getChatPath } from '@/domain/paths';

/** Makes the company the app's root screen, so that Back does not return to the previous company. */
export function openCompany(companyId: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(getChatPath(companyId));
}
