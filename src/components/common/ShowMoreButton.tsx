import { useTranslation } from 'react-i18next';

import { loadNextPage, type PagedQuery } from '@/state/usePagedQuery';
import { Button } from '@/ui/Button';

/** Pages a list that has no scroll position of its own, as inside a card or a sheet. */
export function ShowMoreButton({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="plain"
      label={t('common.showMore')}
      isLoading={query.isFetchingNextPage}
      onPress={() => void loadNextPage(query)}
    />
  );
}
