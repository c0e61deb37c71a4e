import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { estimateReadingMinutes } from '@/domain/articles';
import type { ArticleResponse } from '@/generated';
import { joinParts } from '@/i18n/format';
import { Row } from '@/ui/Row';

export interface ChatTargetProps {
  /** The company whose tab the reader came from, and whose chat "Ask in chat" opens. */
  chatCompanyId?: string;
}

export function ArticleRow({ article, chatCompanyId }: ChatTargetProps & { article: ArticleResponse }) {
  const { t } = useTranslation();
  const readingTime = t('knowledge.readingTime', { minutes: estimateReadingMinutes(article) });
  return (
    <Row
      title={article.title}
      subtitle={joinParts(t(`knowledge.categories.${article.category}`), readingTime)}
      hasChevron
      onPress={() => router.push({ pathname: `/articles/${article.id}`, params: { chatCompanyId } })}
    />
  );
}
