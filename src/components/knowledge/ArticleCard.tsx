import { useTranslation } from 'react-i18next';

import { estimateReadingMinutes } from '@/domain/articles';
import type { ArticleResponse } from '@/generated';
import { joinParts } from '@/i18n/format';
import { Card } from '@/ui/Card';
import { MarkdownView } from '@/ui/MarkdownView';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

export function ArticleCard({ article }: { article: ArticleResponse }) {
  const { t } = useTranslation();
  return (
    <Card style={{ gap: spacing.sm }}>
      <Text role="heading" variant="sheetTitle">
        {article.title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinParts(
          t('knowledge.updated', { updatedAt: article.updatedAt }),
          t('knowledge.readingTime', { minutes: estimateReadingMinutes(article) }),
        )}
      </Text>
      <MarkdownView markdown={article.bodyMarkdown} />
    </Card>
  );
}
