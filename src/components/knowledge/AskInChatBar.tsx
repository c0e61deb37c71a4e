import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getChatPath } from '@/domain/paths';
import type { CompanyResponse } from '@/generated';
import { useCompanies, useCompany } from '@/state/companies';
import { useProfile } from '@/state/profile';
import { ActionBar } from '@/ui/ActionBar';
import { Button } from '@/ui/Button';
import { OptionSheet } from '@/ui/OptionSheet';
import { useSheet } from '@/ui/useSheet';

import type { ChatTargetProps } from './ArticleRow';

/** Opens a chat with `draft` in the composer. Shows nothing to a reader who has no chat to write in. */
export function AskInChatBar({ draft, chatCompanyId }: ChatTargetProps & { draft: string }) {
  const { staff } = useProfile();
  if (chatCompanyId) return <OneCompanyBar draft={draft} companyId={chatCompanyId} />;
  return staff ? null : <OwnCompaniesBar draft={draft} />;
}

function OneCompanyBar({ draft, companyId }: { draft: string; companyId: string }) {
  const { data: company } = useCompany(companyId);
  return <ChatChoiceBar draft={draft} companies={company ? [company] : []} />;
}

function OwnCompaniesBar({ draft }: { draft: string }) {
  const { data: companies = [] } = useCompanies();
  return <ChatChoiceBar draft={draft} companies={companies} />;
}

function ChatChoiceBar({ draft, companies }: { draft: string; companies: CompanyResponse[] }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const options = companies
    .filter(({ state }) => state === 'active')
    .map(({ id, name }) => ({ value: id, label: name }));
  const [firstOption] = options;
  if (!firstOption) return null;

  const openChat = (companyId: string) => router.dismissTo({ pathname: getChatPath(companyId), params: { draft } });
  return (
    <ActionBar>
      <Button
        icon="chat"
        label={t('knowledge.askInChat')}
        onPress={options.length > 1 ? sheet.open : () => openChat(firstOption.value)}
      />
      <OptionSheet
        sheet={sheet}
        title={t('knowledge.chooseCompany')}
        options={options}
        value={null}
        onChange={(companyId) => sheet.closeThen(() => openChat(companyId))}
      />
    </ActionBar>
  );
}
