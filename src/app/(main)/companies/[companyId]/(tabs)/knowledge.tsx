import { useTranslation } from 'react-i18next';

import { CompanyTabScreen } from '@/components/common/CompanyTabScreen';
import { KnowledgeHome } from '@/components/knowledge/KnowledgeHome';
import { NewArticleButton } from '@/components/knowledge/ManagerActions';
import { useCurrentCompany } from '@/state/companies';

export default function KnowledgeTabScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  return (
    <CompanyTabScreen
      title={t('common.tabs.knowledge')}
      subtitle={t('knowledge.subtitle')}
      actions={<NewArticleButton />}
    >
      <KnowledgeHome chatCompanyId={company.id} />
    </CompanyTabScreen>
  );
}
