import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { NeedsYouStrip } from '@/components/agenda/NeedsYouStrip';
import { Screen } from '@/components/common/Screen';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { getFirstName } from '@/domain/names';
import { useTypingUser } from '@/state/chat/typing';
import { useCurrentCompany } from '@/state/companies';
import { useProfile } from '@/state/profile';
import { Avatar } from '@/ui/Avatar';
import { HeaderButton } from '@/ui/Header';
import { useIsNarrow } from '@/ui/useIsNarrow';

import { getAuthorName } from './message/authorName';

/** The chat's header, and a page that shrinks above the keyboard. */
export function ChatFrame({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { staff } = useProfile();
  const isNarrow = useIsNarrow();
  const typingUser = useTypingUser(company.id);
  const subtitle = staff ? t('chat.staffSubtitle', { inn: company.inn }) : t('chat.clientSubtitle');

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen
        title={company.name}
        subtitle={
          typingUser ? t('chat.typing', { name: getFirstName(getAuthorName(typingUser.displayName)) }) : subtitle
        }
        hasBack={staff}
        leading={!staff && !isNarrow && <Avatar name={company.name} tone="header" size={40} />}
        onTitlePress={staff ? undefined : () => router.push('/companies')}
        offlineText={t('chat.offline')}
        actions={
          <>
            <HeaderButton
              icon="search"
              label={t('chat.search.title')}
              onPress={() => router.push(`/companies/${company.id}/message-search`)}
            />
            <NotificationBell />
          </>
        }
      >
        <NeedsYouStrip />
        {children}
      </Screen>
    </KeyboardAvoidingView>
  );
}
