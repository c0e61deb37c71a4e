import type { ArticleCategory } from '@/generated';
import type { IconName } from '@/ui/Icon';
import type { Tone } from '@/ui/theme';

export const CATEGORY_STYLES: Record<ArticleCategory, { icon: IconName; tone: Tone }> = {
  taxes: { icon: 'tax', tone: 'warning' },
  employees: { icon: 'people', tone: 'info' },
  documents: { icon: 'documents', tone: 'success' },
  service: { icon: 'guarantee', tone: 'violet' },
};

export const CATEGORIES = Object.keys(CATEGORY_STYLES) as ArticleCategory[];
