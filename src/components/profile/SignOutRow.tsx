import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { signOutAndWipeDevice } from '@/state/authentication';
import { useUnsentCounts } from '@/state/chat/hooks';
import { useSession } from '@/state/session';
import { Banner } from '@/ui/Banner';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { showError } from '@/ui/feedback';
import { Row } from '@/ui/Row';
import { useSheet } from '@/ui/useSheet';

export function SignOutRow() {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { token } = useSession();
  const sheet = useSheet();
  const { messageCount, fileCount } = useUnsentCounts();
  const messages = t('profile.signOut.messages', { count: messageCount });

  return (
    <>
      <Row icon="signOut" title={t('profile.signOut.action')} isDestructive onPress={sheet.open} />
      <ConfirmSheet
        sheet={sheet}
        title={t('profile.signOut.title')}
        subtitle={t('profile.signOut.hint')}
        confirmLabel={t(messageCount > 0 ? 'profile.signOut.discard' : 'profile.signOut.confirm')}
        isDestructive
        onConfirm={() => signOutAndWipeDevice(adapters, token).catch(showError)}
      >
        {messageCount > 0 && (
          <Banner
            tone="warning"
            title={t('profile.signOut.unsent', {
              items: fileCount > 0 ? t('profile.signOut.withFiles', { messages, count: fileCount }) : messages,
            })}
            text={t('profile.signOut.unsentHint')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
