import type { Adapters } from '@/adapters';
import { listNotifications } from '@/generated';
import { i18n } from '@/i18n';
import { getData, REQUEST_TIMEOUT_MS } from '@/net/http';
import { readLanguagePreference } from '@/storage/languagePreference';
import { readSignedInUser } from '@/storage/signedInUser';
import { UserStorage } from '@/storage/UserStorage';

import { UNREAD_FILTER } from './inbox';
import { updateTray } from './tray';

/** Shows what arrived while the app was closed. No component is mounted then, so it reads the session from storage. */
export async function fetchNotificationsInBackground({ apiUrl, pushGateway, tokenStore }: Adapters): Promise<void> {
  const [token, user] = await Promise.all([tokenStore.readToken(), readSignedInUser()]);
  if (!token || !user) return;
  const language = await readLanguagePreference();
  if (language) await i18n.changeLanguage(language);
  const connection = { baseURL: apiUrl, auth: token, timeout: REQUEST_TIMEOUT_MS };
  const { items } = await getData(listNotifications({ ...connection, query: UNREAD_FILTER }));
  const isStillSignedIn = (await tokenStore.readToken()) === token;
  if (isStillSignedIn) await updateTray(items, pushGateway, new UserStorage(user.id));
}
