import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ArticleRow } from '@/components/knowledge/ArticleRow';
import { CATEGORIES } from '@/components/knowledge/categories';
import { NoArticlesNotice } from '@/components/knowledge/KnowledgeHome';
import { NewArticleButton } from '@/components/knowledge/ManagerActions';
import type { ArticleCategory, ArticleResponse } from '@/generated';
import { useArticles } from '@/state/articles';
import { CardList } from '@/ui/CardList';
import { TextListSkeleton } from '@/ui/ScreenSkeletons';

export default function CategoryScreen() {
  const { t } = useTranslation();
  const { category, chatCompanyId } = useLocalSearchParams<{ category: ArticleCategory; chatCompanyId?: string }>();
  const articlesQuery = useArticles();
  if (!CATEGORIES.includes(category)) return <Redirect href="/knowledge" />;

  const renderArticles = (articles: ArticleResponse[]) => {
    const items = articles
      .filter((article) => article.category === category)
      .sort((first, second) => first.title.localeCompare(second.title));
    if (items.length === 0) return <NoArticlesNotice />;
    return (
      <CardList
        items={items}
        renderItem={(article) => <ArticleRow article={article} isInCategory chatCompanyId={chatCompanyId} />}
        onRefresh={articlesQuery.refetch}
      />
    );
  };

  return (
    <Screen
      title={t(`knowledge.categories.${category}`)}
      subtitle={t('common.tabs.knowledge')}
      actions={<NewArticleButton />}
    >
      <QueryView query={articlesQuery} skeleton={<TextListSkeleton />}>
        {renderArticles}
      </QueryView>
    </Screen>
  );
}
