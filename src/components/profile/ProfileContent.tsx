import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { formatIdentifier } from '@/domain/identifiers';
import { getLanguage } from '@/i18n';
import { useProfile } from '@/state/profile';
import { RowCard } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { ScrollContent } from '@/ui/ScrollContent';
import { useSheet } from '@/ui/useSheet';

import { LinkRow } from '../common/LinkRow';
import { IDENTIFIER_KINDS } from '../signIn/IdentifierField';
import { DeleteAccountRow } from './DeleteAccountRow';
import { LANGUAGE_NAMES, LanguageSheet } from './LanguageSheet';
import { PhotoCard } from './PhotoCard';
import { SignOutRow } from './SignOutRow';

/** The account's settings. `children` are further cards, shown under the photo. */
export function ProfileContent({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const profile = useProfile();
  const languageSheet = useSheet();
  return (
    <>
      <ScrollContent>
        <PhotoCard />
        {children}
        <RowCard title={t('profile.account')}>
          <LinkRow
            icon="profile"
            title={t('profile.name')}
            subtitle={profile.displayName || t('profile.notSet')}
            href="/profile/name"
          />
          {IDENTIFIER_KINDS.map((kind) => (
            <LinkRow
              key={kind}
              icon={kind === 'phone' ? 'phone' : 'mail'}
              title={t(`signIn.kinds.${kind}`)}
              subtitle={profile[kind] ? formatIdentifier(profile[kind]) : t('profile.addIdentifier')}
              href={`/profile/identifier?kind=${kind}`}
            />
          ))}
        </RowCard>
        <RowCard title={t('profile.settings')}>
          <Row
            icon="language"
            title={t('profile.language')}
            value={LANGUAGE_NAMES[getLanguage()]}
            hasChevron
            onPress={languageSheet.open}
          />
          <LinkRow icon="notifications" title={t('profile.notifications')} href="/notifications/settings" />
          <LinkRow icon="device" title={t('profile.devices.title')} href="/profile/devices" />
        </RowCard>
        <RowCard>
          <SignOutRow />
          {!profile.staff && <DeleteAccountRow />}
        </RowCard>
      </ScrollContent>
      <LanguageSheet sheet={languageSheet} />
    </>
  );
}
