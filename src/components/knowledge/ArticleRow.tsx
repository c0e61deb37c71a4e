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

interface ArticleRowProps extends ChatTargetProps {
  article: ArticleResponse;
  /** Shows the date of the last update instead of the category, which the screen already names. */
  isInCategory?: boolean;
}

export function ArticleRow({ article, isInCategory, chatCompanyId }: ArticleRowProps) {
  const { t } = useTranslation();
  const caption = isInCategory
    ? t('knowledge.updated', { updatedAt: article.updatedAt })
    : t(`knowledge.categories.${article.category}`);
  const readingTime = t('knowledge.readingTime', { minutes: estimateReadingMinutes(article) });
  return (
    <Row
      title={article.title}
      subtitle={joinParts(caption, readingTime)}
      hasChevron
      onPress={() => router.push({ pathname: `/articles/${article.id}`, params: { chatCompanyId } })}
    />
  );
}
