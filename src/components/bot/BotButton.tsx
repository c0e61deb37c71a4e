import { useTranslation } from 'react-i18next';

import { hasPermission } from '@/domain/permissions';
import { useCurrentCompany } from '@/state/companies';
import { Chip } from '@/ui/Chip';
import { useSheet } from '@/ui/useSheet';

import { BotMenu } from './BotMenu';

/** The composer's chip that opens the bot menu. A client employee does not see it. */
export function BotButton() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const sheet = useSheet();
  if (!hasPermission(company, 'confidential')) return null;
  return (
    <>
      <Chip icon="bot" label={t('bot.title')} onPress={sheet.open} />
      <BotMenu sheet={sheet} />
    </>
  );
}
