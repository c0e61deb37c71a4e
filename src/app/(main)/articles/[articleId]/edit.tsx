import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ArticleForm } from '@/components/knowledge/ArticleForm';
import { useArticleSource } from '@/state/articles';
import { ListSkeleton } from '@/ui/ListSkeleton';

export default function EditArticleScreen() {
  const { t } = useTranslation();
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const { data: source, error, refetch } = useArticleSource(articleId);
  if (source) return <ArticleForm articleId={articleId} source={source} />;
  return (
    <Screen title={t('knowledge.editor.editTitle')}>
      {error ? <ErrorNotice error={error} onRetry={() => void refetch()} /> : <ListSkeleton />}
    </Screen>
  );
}
