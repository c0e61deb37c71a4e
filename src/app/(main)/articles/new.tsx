import { useTranslation } from 'react-i18next';

import { NoAccessNotice } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ArticleForm } from '@/components/knowledge/ArticleForm';
import { useCanEditArticles } from '@/components/knowledge/ManagerActions';

export default function NewArticleScreen() {
  const { t } = useTranslation();
  if (useCanEditArticles()) return <ArticleForm />;
  return (
    <Screen title={t('knowledge.editor.newTitle')}>
      <NoAccessNotice hint={t('common.errors.manager_required')} />
    </Screen>
  );
}
