import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ArticleCard } from '@/components/knowledge/ArticleCard';
import { AskInChatBar } from '@/components/knowledge/AskInChatBar';
import { ArticleActions } from '@/components/knowledge/ManagerActions';
import { useArticle } from '@/state/articles';
import { ArticleSkeleton } from '@/ui/ScreenSkeletons';
import { ScrollContent } from '@/ui/ScrollContent';

export default function ArticleScreen() {
  const { t } = useTranslation();
  const { articleId, chatCompanyId } = useLocalSearchParams<{ articleId: string; chatCompanyId?: string }>();
  const query = useArticle(articleId);
  return (
    <Screen
      title={t(query.data ? `knowledge.categories.${query.data.category}` : 'common.tabs.knowledge')}
      actions={query.data && <ArticleActions article={query.data} />}
    >
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {(article) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ArticleCard article={article} />
            </ScrollContent>
            <AskInChatBar draft={t('knowledge.question', { title: article.title })} chatCompanyId={chatCompanyId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
