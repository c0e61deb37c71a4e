import { router } from 'expo-router';

import { getChatPath, isChatPath } from '@/domain/paths';
import type { UserResponse } from '@/generated';

/** Makes the company the app's root screen, so that Back does not return to the previous company. */
export function openCompany(companyId: string): void {
  replaceHistory(getChatPath(companyId));
}

/** A client's chat has no Back button, so it replaces the open screens instead of covering them. */
export function openPath(path: string, { staff }: UserResponse): void {
  if (!staff && isChatPath(path)) replaceHistory(path);
  else router.push(path);
}

function replaceHistory(path: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(path);
}
