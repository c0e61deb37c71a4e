import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { loadNextPage, type PagedQuery } from '@/state/usePagedQuery';
import { Button } from '@/ui/Button';
import { CardList, type CardListProps } from '@/ui/CardList';
import { ScreenNotice, type ScreenNoticeProps } from '@/ui/ScreenNotice';
import { Spinner } from '@/ui/Spinner';
import { spacing } from '@/ui/theme';

import { QueryView } from './QueryView';

interface PagedListProps<Item> extends Pick<
  CardListProps<Item>,
  'renderItem' | 'getSectionTitle' | 'header' | 'onRefresh'
> {
  query: PagedQuery<Item>;
  skeleton?: ReactNode;
  empty: ScreenNoticeProps;
  /** Whether a search or a filter is applied. An empty result then reads "Nothing found" instead of `empty`. */
  isFiltered?: boolean;
}

/** A paged query as a list, with every state, pull to refresh and loading on scroll. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  empty,
  isFiltered,
  ...listProps
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const emptyNotice = isFiltered ? (
    <ScreenNotice icon="search" tone="neutral" title={t('common.noResults')} hint={t('common.noResultsHint')} />
  ) : (
    <ScreenNotice {...empty} />
  );

  return (
    <QueryView query={query} skeleton={skeleton}>
      {(items) =>
        items.length === 0 && !listProps.header ? (
          emptyNotice
        ) : (
          <CardList
            items={items}
            footer={items.length === 0 ? emptyNotice : <NextPageStatus query={query} />}
            onRefresh={query.refetch}
            onEndReached={() => void loadNextPage(query)}
            {...listProps}
          />
        )
      }
    </QueryView>
  );
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <Spinner aria-label={t('common.loading')} style={{ margin: spacing.lg }} />;
  return query.isFetchNextPageError ? (
    <Button variant="plain" label={t('common.retry')} onPress={() => void loadNextPage(query)} />
  ) : null;
}
