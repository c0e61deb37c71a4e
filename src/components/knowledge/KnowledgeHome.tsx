import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { buildArticleSearch, sortByUpdateTime } from '@/domain/articles';
import type { ArticleResponse } from '@/generated';
import { useArticles } from '@/state/articles';
import { RowCard } from '@/ui/Card';
import { CardList } from '@/ui/CardList';
import { ScreenNotice } from '@/ui/ScreenNotice';
import { TileSkeleton } from '@/ui/ScreenSkeletons';
import { ScrollContent } from '@/ui/ScrollContent';
import { SearchField } from '@/ui/SearchField';
import { Tile, TileGrid } from '@/ui/Tile';
import { Toolbar } from '@/ui/Toolbar';

import { ArticleRow, type ChatTargetProps } from './ArticleRow';
import { CATEGORIES, CATEGORY_STYLES } from './categories';

const RECENT_ARTICLE_COUNT = 5;

interface ArticlesProps extends ChatTargetProps {
  articles: ArticleResponse[];
}

export function KnowledgeHome({ chatCompanyId }: ChatTargetProps) {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');
  const articlesQuery = useArticles();

  const renderArticles = (articles: ArticleResponse[]) => {
    if (articles.length === 0) return <NoArticlesNotice />;
    if (searchQuery) return <SearchResults articles={articles} query={searchQuery} chatCompanyId={chatCompanyId} />;
    const recentArticles = sortByUpdateTime(articles).slice(0, RECENT_ARTICLE_COUNT);
    return (
      <ScrollContent onRefresh={articlesQuery.refetch}>
        <CategoryTiles articles={articles} chatCompanyId={chatCompanyId} />
        <RowCard title={t('knowledge.recent')}>
          {recentArticles.map((article) => (
            <ArticleRow key={article.id} article={article} chatCompanyId={chatCompanyId} />
          ))}
        </RowCard>
      </ScrollContent>
    );
  };

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('knowledge.search')} onSearch={setSearchQuery} />
      </Toolbar>
      <QueryView query={articlesQuery} skeleton={<TileSkeleton />}>
        {renderArticles}
      </QueryView>
    </>
  );
}

export function NoArticlesNotice() {
  const { t } = useTranslation();
  return <ScreenNotice icon="knowledge" title={t('knowledge.emptyTitle')} hint={t('knowledge.emptyHint')} />;
}

function CategoryTiles({ articles, chatCompanyId }: ArticlesProps) {
  const { t } = useTranslation();
  return (
    <TileGrid>
      {CATEGORIES.map((category) => (
        <Tile
          key={category}
          {...CATEGORY_STYLES[category]}
          title={t(`knowledge.categories.${category}`)}
          subtitle={t('knowledge.articleCount', {
            count: articles.filter((article) => article.category === category).length,
          })}
          onPress={() => router.push({ pathname: `/knowledge/${category}`, params: { chatCompanyId } })}
        />
      ))}
    </TileGrid>
  );
}

function SearchResults({ articles, query, chatCompanyId }: ArticlesProps & { query: string }) {
  const { t } = useTranslation();
  const searchArticles = useMemo(() => buildArticleSearch(articles), [articles]);
  const results = searchArticles(query);
  if (results.length === 0) {
    return (
      <ScreenNotice icon="search" tone="neutral" title={t('common.noResults')} hint={t('knowledge.noResultsHint')} />
    );
  }
  return (
    <CardList
      key={query}
      items={results}
      renderItem={(article) => <ArticleRow article={article} chatCompanyId={chatCompanyId} />}
    />
  );
}
