import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryScreen';
import { ArticleForm } from '@/components/knowledge/ArticleForm';
import { useArticleSource } from '@/state/articles';

export default function EditArticleScreen() {
  const { t } = useTranslation();
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const query = useArticleSource(articleId);
  return (
    <QueryScreen title={t('knowledge.editor.editTitle')} query={query}>
      {(source) => <ArticleForm articleId={articleId} source={source} />}
    </QueryScreen>
  );
}
