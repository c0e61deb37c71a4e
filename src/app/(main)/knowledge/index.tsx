import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { KnowledgeHome } from '@/components/knowledge/KnowledgeHome';
import { NewArticleButton } from '@/components/knowledge/ManagerActions';

export default function KnowledgeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.knowledge')} subtitle={t('knowledge.subtitle')} actions={<NewArticleButton />}>
      <KnowledgeHome />
    </Screen>
  );
}
