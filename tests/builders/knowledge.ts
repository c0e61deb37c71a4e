import type { ArticleResponse } from '@/generated';

export function buildArticle(overrides: Partial<ArticleResponse> = {}): ArticleResponse {
  return {
    id: 'article-1',
    category: 'employees',
    title: 'Vacation pay',
    bodyMarkdown: '| Days | Pay |\n|---|---|\n| Fourteen | In full |',
    updatedAt: '2027-01-08T09:00:00Z',
    ...overrides,
  };
}
