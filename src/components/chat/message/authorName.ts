import { i18n } from '@/i18n';

/** `displayName` is absent for the bot and empty for a deleted account. */
export function getAuthorName(displayName: string | null | undefined): string {
  return (displayName ?? i18n.t('common.appName')) || i18n.t('chat.unnamedUser');
}
